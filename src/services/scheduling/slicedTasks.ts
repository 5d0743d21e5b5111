import type { SlicedTask } from '../../types/slicedTask';

/** About 10 ms of per-row work without a JIT compiler. */
const DEFAULT_SLICE_ROW_COUNT = 20_000;

/** Calls `processSlice` on consecutive ranges [start, end) of `rowCount` rows, yielding between them. */
export function* processInSlices(
  rowCount: number,
  processSlice: (start: number, end: number) => void,
  sliceRowCount = DEFAULT_SLICE_ROW_COUNT,
): SlicedTask<void> {
  for (let start = 0; start < rowCount; start += sliceRowCount) {
    if (start > 0) yield;
    processSlice(start, Math.min(rowCount, start + sliceRowCount));
  }
}

export function runTaskSynchronously<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

const MAX_BLOCK_MS = 12;

/** Runs `task`, returning to the event loop every `MAX_BLOCK_MS`. Rejects once `signal` aborts. */
export async function runTaskInSlices<Result>(
  task: SlicedTask<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('The sliced task was aborted by its signal');
    const deadline = Date.now() + MAX_BLOCK_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (Date.now() < deadline);
  }
}
