import { createQuakeSelection } from '../../../dev/factories/createQuakeSelection';
import { computeStatistics } from './computeStatistics';

it.each([
  [
    'rounds the average to one decimal',
    [1.2, 2.05, 3.4],
    { count: 3, averageMagnitude: 2.2, maxMagnitude: 3.4 },
  ],
  [
    'counts a null magnitude without averaging it',
    [3, null],
    { count: 2, averageMagnitude: 3, maxMagnitude: 3 },
  ],
  [
    'keeps negative magnitudes',
    [-0.4, -1],
    { count: 2, averageMagnitude: -0.7, maxMagnitude: -0.4 },
  ],
  ['has no magnitudes for no quakes', [], { count: 0, averageMagnitude: null, maxMagnitude: null }],
])('%s', (_, magnitudes, expectedStatistics) => {
  const selection = createQuakeSelection(magnitudes.map((mag) => ({ mag })));

  expect(computeStatistics(selection)).toEqual(expectedStatistics);
});
