import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

// The worker pool provides the parallelism. One thread per worker keeps the pool's CPU use at its thread count.
env.wasm.numThreads = 1;

const sessionsByModelPath = new Map<string, InferenceSession>();

async function getSession(modelPath: string): Promise<InferenceSession> {
  let session = sessionsByModelPath.get(modelPath);
  if (!session) {
    session = await InferenceSession.create(await readFile(modelPath));
    sessionsByModelPath.set(modelPath, session);
  }
  return session;
}

/** Runs an ONNX model with one float32 input and returns its first output. Loads the model on first use. */
export async function runModel(modelPath: string, input: Float32Array, shape: number[]): Promise<Float32Array> {
  const session = await getSession(modelPath);
  const [inputName] = session.inputNames;
  const [outputName] = session.outputNames;
  if (inputName === undefined || outputName === undefined) {
    throw new TypeError(`model ${modelPath} must have an input and an output`);
  }

  const outputs = await session.run({ [inputName]: new Tensor('float32', input, shape) }, [outputName]);
  const output = outputs[outputName]?.data;
  if (!(output instanceof Float32Array)) {
    throw new TypeError(`output ${outputName} of model ${modelPath} must be a float32 tensor`);
  }
  return output;
}
