import { useState } from 'react';
import type { SlicedTask } from '../types/slicedTask';
import { useSlicedResult } from './useSlicedResult';

interface ActiveTask<Result> {
  createTask: () => SlicedTask<Result>;
  previousResult: Result | null;
}

/**
 * Like `useSlicedResult`, for inputs that change continuously. A running task completes before the
 * newest one starts, and the last result is returned meanwhile, so a drag yields steady updates.
 */
export function useLatestSlicedResult<Result>(createTask: () => SlicedTask<Result>): Result | null {
  const [activeTask, setActiveTask] = useState<ActiveTask<Result>>({
    createTask,
    previousResult: null,
  });
  const result = useSlicedResult(activeTask.createTask);
  if (result !== null && activeTask.createTask !== createTask) {
    setActiveTask({ createTask, previousResult: result });
  }
  return result ?? activeTask.previousResult;
}
