import { processInSlices, runTaskInSlices } from './slicedTasks';

it('processes every row once', async () => {
  const processSlice = jest.fn();

  await runTaskInSlices(processInSlices(5, processSlice, 2));

  expect(processSlice.mock.calls).toEqual([
    [0, 2],
    [2, 4],
    [4, 5],
  ]);
});

it('completes a single slice without yielding', () => {
  expect(processInSlices(2, jest.fn(), 2).next().done).toBe(true);
});

it('rejects once the signal aborts', async () => {
  await expect(
    runTaskInSlices(processInSlices(5, jest.fn(), 2), AbortSignal.abort()),
  ).rejects.toThrow('aborted');
});
