"""Trains one network from scratch on the `train` split and writes its weights."""

import argparse
import logging
import random
from pathlib import Path

import torch
from torch.nn import functional

from dataset import load_photos
from muon import Muon
from network import LeafNetwork
from sampler import BatchSampler

BATCH_SIZE = 32
PEAK_LEARNING_RATE = 0.005
WARMUP_FRACTION = 0.05
WEIGHT_DECAY = 0.1
LABEL_SMOOTHING = 0.1
# Each size takes an equal share of the steps. Small images make the early steps cheap.
IMAGE_SIZES = (96, 96, 128, 128, 160, 192)

logger = logging.getLogger(__name__)


def calculate_learning_rate(progress: float) -> float:
    warmup = progress / WARMUP_FRACTION
    decay = (1 - progress) / (1 - WARMUP_FRACTION)
    return PEAK_LEARNING_RATE * min(warmup, decay)


def train_network(sampler: BatchSampler, step_count: int) -> LeafNetwork:
    network = LeafNetwork()
    torch.nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    kernels = [parameter for parameter in network.parameters() if parameter.ndim == 4]
    others = [parameter for parameter in network.parameters() if parameter.ndim != 4]
    muon = Muon(kernels, WEIGHT_DECAY)
    adam = torch.optim.AdamW(others, weight_decay=0.01)

    for step in range(step_count):
        progress = (step + 0.5) / step_count
        size = IMAGE_SIZES[int(progress * len(IMAGE_SIZES))]
        images, targets = sampler.sample_batch(BATCH_SIZE, size)
        loss = functional.cross_entropy(network(images), targets, label_smoothing=LABEL_SMOOTHING)
        network.zero_grad()
        torch.autograd.backward(loss)

        learning_rate = calculate_learning_rate(progress)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        muon.step(learning_rate)
        if step % 100 == 0:
            logger.info("step=%d size=%d loss=%.3f", step, size, loss.item())
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="directory that holds manifest.csv")
    parser.add_argument("checkpoint", type=Path, help="output file")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--steps", type=int, default=6000)
    parser.add_argument("--leave-out", metavar="SOURCE", help="source to exclude from training")
    parser.add_argument("--synthesis", action=argparse.BooleanOptionalAction, default=True)
    arguments = parser.parse_args()

    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    # One thread fixes the order of floating-point sums, so that a seed reproduces its weights.
    torch.set_num_threads(1)
    torch.manual_seed(arguments.seed)
    random.seed(arguments.seed)

    photos = load_photos(arguments.data_directory, "train")
    included_photos = [photo for photo in photos if photo.source != arguments.leave_out]
    sampler = BatchSampler(included_photos, use_synthesis=arguments.synthesis)
    network = train_network(sampler, arguments.steps)
    arguments.checkpoint.parent.mkdir(parents=True, exist_ok=True)
    torch.save(network.state_dict(), arguments.checkpoint)


if __name__ == "__main__":
    main()
