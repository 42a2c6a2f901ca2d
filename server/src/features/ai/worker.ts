// Entry point of the worker threads. A task's input and result are structured clones, so it returns refusals as values.
import { classifyLeafPhotos } from '../diagnosis/leafClassifier';
import { estimateFromCrops } from '../photoEstimate/estimateTask';

const TASK_FUNCTIONS = { classifyLeafPhotos, estimateFromCrops };

export type TaskName = keyof typeof TASK_FUNCTIONS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASK_FUNCTIONS)[Name]>[0];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof TASK_FUNCTIONS)[Name]>>;

/** `AiWorkerPool.runTask` has checked the type of `input` against `taskName`. */
export default function runTask({ taskName, input }: { taskName: TaskName; input: never }): Promise<unknown> {
  return TASK_FUNCTIONS[taskName](input);
}
