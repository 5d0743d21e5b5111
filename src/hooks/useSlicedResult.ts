import { useEffect, useMemo, useState } from 'react';
import { runTaskInSlices } from '../services/scheduling/slicedTasks';
import type { SlicedTask } from '../types/slicedTask';

interface CompletedTask<Result> {
  createTask: () => SlicedTask<Result>;
  result: Result;
}

/**
 * Returns the result of the task, or null while it runs. A task of one slice completes during
 * render, so small data never shows a loading state. `createTask` must be memoized.
 */
export function useSlicedResult<Result>(createTask: () => SlicedTask<Result>): Result | null {
  const firstStep = useMemo(() => createTask().next(), [createTask]);
  const [completedTask, setCompletedTask] = useState<CompletedTask<Result> | null>(null);

  useEffect(() => {
    if (firstStep.done) return;
    const controller = new AbortController();
    runTaskInSlices(createTask(), controller.signal).then(
      (result) => setCompletedTask({ createTask, result }),
      (error: unknown) => {
        if (!controller.signal.aborted) throw error;
      },
    );
    return () => controller.abort();
  }, [createTask, firstStep]);

  if (firstStep.done) return firstStep.value;
  return completedTask?.createTask === createTask ? completedTask.result : null;
}
