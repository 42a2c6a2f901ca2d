"""Exports checkpoints as one ONNX ensemble, beside a JSON file of its labels and temperature."""

import argparse
import json
from pathlib import Path

import torch

from dataset import LABELS
from inference import INPUT_SIZE, load_classifier

MODEL_PATH = Path(__file__).parent.parent / "models" / "leafClassifier.onnx"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoints", type=Path, nargs="+")
    parser.add_argument("--temperature", type=float, required=True, help="from evaluate_sources.py")
    arguments = parser.parse_args()

    torch.onnx.export(
        load_classifier(arguments.checkpoints),
        (torch.zeros(1, INPUT_SIZE, INPUT_SIZE, 3),),
        MODEL_PATH,
        input_names=["pixels"],
        output_names=["logits"],
        opset_version=17,
        dynamo=False,
    )
    metadata = {"inputSizePx": INPUT_SIZE, "temperature": arguments.temperature, "labels": LABELS}
    MODEL_PATH.with_suffix(".json").write_text(json.dumps(metadata, indent=2) + "\n")


if __name__ == "__main__":
    main()
