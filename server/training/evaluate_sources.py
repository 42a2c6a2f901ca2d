"""Scores networks on the source that each was trained without, and fits the temperature."""

import argparse
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from dataset import LABELS, NON_CUCURBIT_LABELS, Photo, load_photos
from inference import load_classifier, predict_logits


def select_test_photos(photos: list[Photo], source: str) -> list[Photo]:
    """Returns the cucurbit photos of `source` whose label also occurs in another source."""
    learned_labels = {photo.label for photo in photos if photo.source != source}
    test_labels = learned_labels.difference(NON_CUCURBIT_LABELS)
    return [photo for photo in photos if photo.source == source and photo.label in test_labels]


def calculate_accuracy(logits: Tensor, targets: Tensor, guess_count: int) -> float:
    """Scores as the server answers: `not_leaf` rejects a photo, and `other_leaf` is no guess."""
    is_accepted = logits.argmax(1) != LABELS.index("not_leaf")
    is_excluded = torch.tensor([label in NON_CUCURBIT_LABELS for label in LABELS])
    guesses = logits.masked_fill(is_excluded, -torch.inf).topk(guess_count).indices
    is_correct = is_accepted & (guesses == targets[:, None]).any(1)
    return is_correct.float().mean().item()


def fit_temperature(predictions: list[tuple[Tensor, Tensor]]) -> float:
    """Minimizes the cross-entropy of (logits, targets) pairs, with equal weight for each pair."""

    def calculate_loss(temperature: float) -> float:
        return sum(
            functional.cross_entropy(logits / temperature, targets).item()
            for logits, targets in predictions
        )

    return min((step / 20 for step in range(10, 101)), key=calculate_loss)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="directory that holds manifest.csv")
    parser.add_argument("checkpoints", type=Path, nargs="+", help="named <left-out source>.pt")
    arguments = parser.parse_args()

    photos = load_photos(arguments.data_directory, "train")
    predictions = []
    for checkpoint in arguments.checkpoints:
        test_photos = select_test_photos(photos, checkpoint.stem)
        logits = predict_logits(load_classifier([checkpoint]), test_photos)
        targets = torch.tensor([LABELS.index(photo.label) for photo in test_photos])
        predictions.append((logits, targets))
        print(
            f"{checkpoint.stem}: {len(test_photos)} photos,",
            f"top 1 {calculate_accuracy(logits, targets, 1):.0%},",
            f"top 3 {calculate_accuracy(logits, targets, 3):.0%},",
            f"top 1 among all labels {(logits.argmax(1) == targets).float().mean():.0%}",
        )
    print(f"temperature: {fit_temperature(predictions)}")


if __name__ == "__main__":
    main()
