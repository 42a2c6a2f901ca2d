/** A worker for the pool's tests. It counts its starts in shared memory, and can block its thread or throw. */
export default function runTask({ taskName, input }) {
  if (input.startCounter) Atomics.add(input.startCounter, 0, 1);
  if (taskName === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (taskName === 'throw') throw new Error('task failed');
  return input.value;
}
