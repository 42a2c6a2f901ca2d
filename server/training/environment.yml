name: overtop-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - onnx=1.21
  - numpy=2.5
  - pillow=12.3
  - mypy=1.20
  - ruff=0.16
