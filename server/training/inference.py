"""The classifier as the server runs it."""

from pathlib import Path

import torch
from torch import Tensor, nn

from augmentation import crop_center
from dataset import Photo
from network import LeafNetwork

INPUT_SIZE = 224
CENTER_VIEW_MARGIN = 16


class LeafClassifier(nn.Module):
    """Maps pixels of shape (batch, size, size, 3) in [0, 255] to logits.

    Averages over the networks and over two views: the whole square, and its centre transposed.
    """

    def __init__(self, networks: list[LeafNetwork]) -> None:
        super().__init__()
        self.networks = nn.ModuleList(networks)

    def forward(self, pixels: Tensor) -> Tensor:
        images = pixels.permute(0, 3, 1, 2) / 255
        center = slice(CENTER_VIEW_MARGIN, -CENTER_VIEW_MARGIN)
        views = [images, images[:, :, center, center].transpose(2, 3)]
        return torch.stack([network(view) for network in self.networks for view in views]).mean(0)


def load_classifier(checkpoints: list[Path]) -> LeafClassifier:
    networks = [LeafNetwork() for _ in checkpoints]
    for network, checkpoint in zip(networks, checkpoints, strict=True):
        network.load_state_dict(torch.load(checkpoint))
    return LeafClassifier(networks).eval()


@torch.no_grad()
def predict_logits(classifier: LeafClassifier, photos: list[Photo]) -> Tensor:
    images = (crop_center(photo.image, INPUT_SIZE) for photo in photos)
    return torch.cat([classifier(255 * image.permute(1, 2, 0)[None]) for image in images])
