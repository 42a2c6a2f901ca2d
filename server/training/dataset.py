"""Reads the labelled leaf photos that manifest.csv lists."""

import csv
import math
from collections import Counter, defaultdict
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

# The order of the network's outputs.
LABELS = (
    "anthracnose",
    "bacterial_wilt",
    "downy_mildew",
    "gummy_stem_blight",
    "healthy",
    "leaf_spot",
    "mosaic_virus",
    "not_leaf",
    "other_leaf",
    "pale_mottling",
    "powdery_mildew",
)
NON_CUCURBIT_LABELS = ("not_leaf", "other_leaf")

# Detached leaves on paper, which look unlike a grower's photos.
LAB_SOURCE = "cucumber_lab"
LAB_SAMPLING_FACTOR = 0.35
NOT_LEAF_SAMPLING_FACTOR = 0.5


@dataclass(frozen=True)
class Photo:
    image: Image.Image
    label: str
    source: str
    group: str


def load_photos(data_directory: Path, split: str) -> list[Photo]:
    with (data_directory / "manifest.csv").open(newline="") as manifest:
        rows = [row for row in csv.DictReader(manifest) if row["split"] == split]
    return [
        Photo(
            image=Image.open(data_directory / row["file"]).convert("RGB"),
            label=row["label"],
            source=row["source"],
            group=row["group"],
        )
        for row in rows
    ]


def calculate_sampling_weights(photos: list[Photo]) -> list[float]:
    """Weights each (source, label) stratum, and each group in it, by the root of its size."""
    group_sizes = Counter(photo.group for photo in photos)
    stratum_sizes = Counter((photo.source, photo.label) for photo in photos)
    stratum_totals: defaultdict[tuple[str, str], float] = defaultdict(float)
    for photo in photos:
        stratum_totals[photo.source, photo.label] += 1 / math.sqrt(group_sizes[photo.group])

    weights = []
    for photo in photos:
        stratum = (photo.source, photo.label)
        share_of_stratum = 1 / math.sqrt(group_sizes[photo.group]) / stratum_totals[stratum]
        weight = share_of_stratum * math.sqrt(stratum_sizes[stratum])
        if photo.source == LAB_SOURCE:
            weight *= LAB_SAMPLING_FACTOR
        if photo.label == "not_leaf":
            weight *= NOT_LEAF_SAMPLING_FACTOR
        weights.append(weight)
    return weights
