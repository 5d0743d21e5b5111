import { createQuakeSelection } from '../../../dev/factories/createQuakeSelection';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { sortQuakes } from './sortQuakes';

const ROWS = [
  { mag: 3, lat: 19.5 },
  { mag: null, lat: 19.1 },
  { mag: 4, lat: -40 },
  { mag: 3, lat: 19.5 },
];

it.each([
  [{ by: 'time' }, [3, 2, 1, 0]],
  [{ by: 'magnitude' }, [2, 3, 0, 1]],
  [{ by: 'distance', origin: { lat: 19, lon: -155.28 } }, [1, 3, 0, 2]],
])('sorts %p, with ties newest first', (order, expectedIndexes) => {
  const sortedIndexes = runTaskSynchronously(sortQuakes(createQuakeSelection(ROWS), order));

  expect([...sortedIndexes]).toEqual(expectedIndexes);
});
