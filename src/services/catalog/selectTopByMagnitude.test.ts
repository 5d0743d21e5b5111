import fc from 'fast-check';
import { createQuakeSelection } from '../../../dev/factories/createQuakeSelection';
import { selectTopByMagnitude } from './selectTopByMagnitude';

function selectTopIndexes(magnitudes, maxCount) {
  return [
    ...selectTopByMagnitude(createQuakeSelection(magnitudes.map((mag) => ({ mag }))), maxCount),
  ];
}

it('breaks a tie by newest first', () => {
  expect(selectTopIndexes([2, 5, 2, 2], 3)).toEqual([1, 3, 2]);
});

it('ranks a null magnitude below a negative one', () => {
  expect(selectTopIndexes([-1, null], 2)).toEqual([0, 1]);
});

it('agrees with a full sort on a selection larger than its buffer', () => {
  const magnitudeArbitrary = fc.integer({ min: -10, max: 40 }).map((tenths) => tenths / 10);
  const magnitudesArbitrary = fc.array(magnitudeArbitrary, { minLength: 5000, maxLength: 5000 });

  fc.assert(
    fc.property(magnitudesArbitrary, fc.constantFrom(1000, 1500), (magnitudes, maxCount) => {
      const expectedIndexes = [...magnitudes.keys()]
        .sort((first, second) => magnitudes[second] - magnitudes[first] || second - first)
        .slice(0, maxCount);

      expect(selectTopIndexes(magnitudes, maxCount)).toEqual(expectedIndexes);
    }),
    { seed: 1, numRuns: 4 },
  );
});
