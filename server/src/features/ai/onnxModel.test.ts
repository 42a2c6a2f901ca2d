import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { inputSizePx, labels } from '../../../models/leafClassifier.json';
import { SERVER_DIRECTORY } from '../../paths';
import { runModel } from './onnxModel';

it('loads a model whose first load failed', async () => {
  const modelDirectory = await mkdtemp(path.join(os.tmpdir(), 'overtop-model-'));
  onTestFinished(() => rm(modelDirectory, { recursive: true }));
  const modelPath = path.join(modelDirectory, 'model.onnx');
  const classifyImage = () =>
    runModel(modelPath, new Float32Array(inputSizePx * inputSizePx * 3), [1, inputSizePx, inputSizePx, 3]);
  await Promise.allSettled([classifyImage()]);

  await copyFile(path.join(SERVER_DIRECTORY, 'models', 'leafClassifier.onnx'), modelPath);

  expect(await classifyImage()).toHaveLength(labels.length);
});
