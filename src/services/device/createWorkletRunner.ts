import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type { WorkletRunner } from '../../types/scene';

/** The runtime, a thread with its own JavaScript heap, is created on the first call. */
export function createWorkletRunner(): WorkletRunner {
  let runtime: WorkletRuntime | undefined;
  return async (worklet, ...workletArguments) => {
    runtime ??= createWorkletRuntime({ name: 'background' });
    return runOnRuntimeAsync(runtime, worklet, ...workletArguments);
  };
}
