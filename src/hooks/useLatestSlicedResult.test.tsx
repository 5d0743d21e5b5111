import { act, renderHook } from '@testing-library/react-native';
import { useLatestSlicedResult } from './useLatestSlicedResult';

function createTwoSliceTask(result) {
  return jest.fn(function* () {
    yield;
    return result;
  });
}

function runPendingSlices() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

it('returns the previous result while the next task runs', async () => {
  const hook = renderHook(useLatestSlicedResult, { initialProps: createTwoSliceTask('first') });
  await runPendingSlices();

  hook.rerender(createTwoSliceTask('second'));

  expect(hook.result.current).toBe('first');
});

it('skips a task that is superseded while another runs', async () => {
  const supersededTask = createTwoSliceTask('second');
  const hook = renderHook(useLatestSlicedResult, { initialProps: createTwoSliceTask('first') });

  hook.rerender(supersededTask);
  hook.rerender(createTwoSliceTask('third'));
  await runPendingSlices();
  await runPendingSlices();

  expect(hook.result.current).toBe('third');
  expect(supersededTask).not.toHaveBeenCalled();
});
