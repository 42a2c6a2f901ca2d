"""Label-preserving transforms. An image tensor has shape (3, size, size) and values in [0, 1]."""

import math
import random

import numpy as np
import torch
from PIL import Image, ImageFilter
from torch import Tensor

LUMA_WEIGHTS = torch.tensor([0.299, 0.587, 0.114])


def convert_to_tensor(image: Image.Image) -> Tensor:
    return torch.from_numpy(np.array(image)).permute(2, 0, 1).contiguous().float() / 255


def crop_center(image: Image.Image, size: int, side_fraction: float = 1.0) -> Tensor:
    side = min(image.size) * side_fraction
    left = (image.width - side) / 2
    top = (image.height - side) / 2
    box = (left, top, left + side, top + side)
    return convert_to_tensor(image.resize((size, size), Image.Resampling.LANCZOS, box))


def crop_randomly(image: Image.Image, size: int) -> Tensor:
    """Returns a square crop with a random position, scale, orientation and sharpness."""
    is_rotated = random.random() < 0.35
    angle = random.uniform(0, math.pi / 2) if is_rotated else 0.0
    # The rotated square must fit inside the axis-aligned one, so that no corner is padded.
    margin_factor = math.cos(angle) + math.sin(angle)
    side = min(image.size) * min(1.0, random.uniform(0.6, 1.05) * margin_factor)
    left = (image.width - side) * random.triangular()
    top = (image.height - side) * random.triangular()
    outer_size = math.ceil(size * margin_factor)
    resampling = random.choice([Image.Resampling.BILINEAR, Image.Resampling.LANCZOS])
    crop = image.resize((outer_size, outer_size), resampling, (left, top, left + side, top + side))
    if is_rotated:
        offset = (outer_size - size) // 2
        crop = crop.rotate(math.degrees(angle), Image.Resampling.BILINEAR)
        crop = crop.crop((offset, offset, offset + size, offset + size))
    transposition = random.choice([None, *Image.Transpose])
    if transposition is not None:
        crop = crop.transpose(transposition)
    return convert_to_tensor(jitter_sharpness(crop))


def jitter_sharpness(image: Image.Image) -> Image.Image:
    choice = random.random()
    if choice < 0.15:
        reduced_size = round(image.width * random.uniform(0.6, 0.95))
        return image.resize((reduced_size, reduced_size)).resize(image.size)
    if choice < 0.3:
        return Image.blend(image, image.filter(ImageFilter.SHARPEN), random.random())
    return image


def jitter_color(image: Tensor) -> Tensor:
    """Varies saturation, white balance, exposure and contrast, as cameras and daylight do."""
    saturation = math.exp(random.uniform(-0.35, 0.3))
    saturation_matrix = saturation * torch.eye(3) + (1 - saturation) * LUMA_WEIGHTS
    channel_gains = torch.exp(0.05 * torch.randn(3, 1) + random.uniform(-0.3, 0.25))
    recolored = ((channel_gains * saturation_matrix) @ image.flatten(1)).view_as(image)
    contrast = math.exp(random.uniform(-0.25, 0.25))
    return (contrast * recolored + (1 - contrast) * recolored.mean()).clamp_(0, 1)
