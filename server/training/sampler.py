"""Draws augmented training batches."""

import itertools
import random

import torch
from torch import Tensor

from augmentation import crop_randomly, jitter_color
from dataset import LAB_SOURCE, LABELS, Photo, calculate_sampling_weights
from synthesis import draw_powder, draw_yellow_lesions, replace_border, replace_paper

PAPER_REPLACEMENT_PROBABILITY = 0.8
BORDER_REPLACEMENT_PROBABILITY = 0.25
POWDER_PROBABILITY = 0.15
YELLOW_LESION_PROBABILITY = 0.1


class BatchSampler:
    def __init__(self, photos: list[Photo], *, use_synthesis: bool) -> None:
        self.photos = photos
        self.use_synthesis = use_synthesis
        self.cumulative_weights = list(itertools.accumulate(calculate_sampling_weights(photos)))
        # A background must not show any of the diseases that the network learns.
        self.backgrounds = [
            photo
            for photo in photos
            if photo.label in ("healthy", "other_leaf", "not_leaf") and photo.source != LAB_SOURCE
        ]

    def sample_batch(self, batch_size: int, size: int) -> tuple[Tensor, Tensor]:
        photos = random.choices(self.photos, cum_weights=self.cumulative_weights, k=batch_size)
        images = []
        targets = []
        for photo in photos:
            image, label = crop_randomly(photo.image, size), photo.label
            if self.use_synthesis:
                image, label = self.synthesize_example(image, photo)
            images.append(jitter_color(image))
            targets.append(LABELS.index(label))
        batch = torch.stack(images).contiguous(memory_format=torch.channels_last)
        return batch, torch.tensor(targets)

    def synthesize_example(self, image: Tensor, photo: Photo) -> tuple[Tensor, str]:
        size = image.shape[-1]
        label = photo.label
        if photo.source == LAB_SOURCE:
            if random.random() < PAPER_REPLACEMENT_PROBABILITY:
                image = replace_paper(image, self.sample_background(size))
            return image, label

        if label == "healthy" and random.random() < POWDER_PROBABILITY:
            image, label = draw_powder(image), "powdery_mildew"
        if label == "healthy" and random.random() < YELLOW_LESION_PROBABILITY:
            image, label = draw_yellow_lesions(image), "downy_mildew"
        if label != "not_leaf" and random.random() < BORDER_REPLACEMENT_PROBABILITY:
            image = replace_border(image, self.sample_background(size))
        return image, label

    def sample_background(self, size: int) -> Tensor:
        return crop_randomly(random.choice(self.backgrounds).image, size)
