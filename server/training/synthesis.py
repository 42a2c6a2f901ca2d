"""Synthetic examples that break the correlation between a label and its source's photo style."""

import random

import torch
from torch import Tensor
from torch.nn import functional

POWDER_COLOR = torch.tensor([0.86, 0.9, 0.88]).view(3, 1, 1)
CHLOROSIS_COLOR = torch.tensor([0.78, 0.74, 0.27]).view(3, 1, 1)
NECROSIS_COLOR = torch.tensor([0.55, 0.42, 0.22]).view(3, 1, 1)


def resize_map(values: Tensor, size: int) -> Tensor:
    return functional.interpolate(values[None, None], (size, size), mode="bilinear")[0, 0]


def generate_noise(size: int, cell_count: int) -> Tensor:
    """Returns value noise with `cell_count` cells a side and a standard deviation near 1."""
    return 1.5 * resize_map(torch.randn(cell_count, cell_count), size)


def generate_center_mask(size: int, radius: float) -> Tensor:
    """Returns an irregular disc; a `radius` of 1 touches the edges of the image."""
    axis = torch.linspace(-1, 1, size)
    distance = (axis[:, None] ** 2 + axis[None, :] ** 2).sqrt() + 0.08 * generate_noise(size, 6)
    return ((radius - distance) * 20).clamp(0, 1)


def calculate_foliage_mask(image: Tensor) -> Tensor:
    red, green, blue = image.unbind()
    greenness = green - (red + blue) / 2
    return (greenness * 20).clamp(0, 1) * ((green - 0.8 * green.mean()) * 8).clamp(0, 1)


def replace_paper(image: Tensor, background: Tensor) -> Tensor:
    """Composites a leaf on paper onto `background`, at a daylight exposure."""
    blue = functional.avg_pool2d(image[2:], 4)[0]
    leaf_mask = ((0.42 - resize_map(blue, image.shape[-1])) * 15).clamp(0, 1)
    daylight_leaf = image ** random.uniform(0.55, 0.9)
    daylight_leaf[1] *= random.uniform(1.0, 1.2)
    return torch.lerp(background, daylight_leaf, leaf_mask)


def replace_border(image: Tensor, background: Tensor) -> Tensor:
    """Keeps the centre of a field photo, where the labelled leaf is, on `background`."""
    mask = generate_center_mask(image.shape[-1], random.uniform(0.85, 1.15))
    return torch.lerp(background, image, mask)


def draw_powder(image: Tensor) -> Tensor:
    """Draws the white colonies of powdery mildew on a healthy leaf."""
    size = image.shape[-1]
    colonies = generate_noise(size, random.randint(10, 40)) + 0.6 * generate_noise(size, 4)
    grain = 0.3 * generate_noise(size, size // 2)
    density = (colonies + grain - random.uniform(-0.6, 0.9)) * random.uniform(0.5, 1.5)
    opacity = density.clamp(0, 1) * random.uniform(0.55, 0.9) * calculate_foliage_mask(image)
    darker_leaf = image * random.uniform(0.65, 1.0)
    return torch.lerp(darker_leaf, POWDER_COLOR, opacity)


def draw_yellow_lesions(image: Tensor) -> Tensor:
    """Draws the yellow, brown-centred lesions of downy mildew on a healthy leaf."""
    size = image.shape[-1]
    lesions = generate_noise(size, random.randint(14, 36)) + 0.5 * generate_noise(size, 4)
    severity = lesions - random.uniform(0.7, 1.3)
    leaf_mask = calculate_foliage_mask(image) * generate_center_mask(size, random.uniform(0.7, 1.3))
    shading = (image[1] / image[1].mean()).clamp(0.7, 1.15)
    yellow_opacity = (severity * 2.5).clamp(0, 0.9) * leaf_mask
    brown_opacity = ((severity - random.uniform(0.5, 1.5)) * 3).clamp(0, 0.9) * leaf_mask
    yellowed = torch.lerp(image, CHLOROSIS_COLOR * shading, yellow_opacity)
    return torch.lerp(yellowed, NECROSIS_COLOR * shading, brown_opacity)
