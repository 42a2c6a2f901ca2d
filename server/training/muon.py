"""Muon (Jordan et al., 2024) for convolution kernels.

torch.optim.Muon accepts only 2D parameters and computes in bfloat16, which most CPUs emulate.
"""

import math

import torch
from torch import Tensor, nn

MOMENTUM = 0.9
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_ITERATIONS = 5


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Moves the singular values of a `matrix` with no more rows than columns towards 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.square().sum().sqrt() + 1e-7)
    for _ in range(NEWTON_SCHULZ_ITERATIONS):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon:
    def __init__(self, kernels: list[nn.Parameter], weight_decay: float) -> None:
        self.kernels = kernels
        self.weight_decay = weight_decay
        self.velocities = [torch.zeros_like(kernel) for kernel in kernels]

    @torch.no_grad()
    def step(self, learning_rate: float) -> None:
        for kernel, velocity in zip(self.kernels, self.velocities, strict=True):
            assert kernel.grad is not None
            velocity.mul_(MOMENTUM).add_(kernel.grad)
            update = orthogonalize_matrix((kernel.grad + MOMENTUM * velocity).flatten(1))
            # Matches the RMS of an AdamW update, so that both optimizers share one learning rate.
            scale = 0.2 * math.sqrt(max(update.shape))
            kernel.mul_(1 - learning_rate * self.weight_decay)
            kernel.sub_(update.view(kernel.shape), alpha=learning_rate * scale)
