import fc from 'fast-check';
import type { Quake } from '../../src/types/quake';
import { createQuake } from './createQuake';

const textArbitrary = fc.string({ unit: 'grapheme' });

function createDecimalArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

/** Quakes of the `file` source, with unique ids and any Unicode text. */
export const fileQuakesArbitrary: fc.Arbitrary<Quake[]> = fc.uniqueArray(
  fc
    .record({
      id: fc.stringMatching(/^[a-z]{2}\d{1,8}$/),
      time: fc.integer({ min: Date.UTC(1800, 0), max: Date.UTC(2030, 0) }),
      lat: createDecimalArbitrary(-90, 90),
      lon: createDecimalArbitrary(-180, 180),
      depthKm: fc.option(createDecimalArbitrary(-4, 700)),
      mag: createDecimalArbitrary(-2, 9),
      magType: textArbitrary,
      place: textArbitrary,
      sourceId: fc.constant('file'),
    })
    .map(createQuake),
  { minLength: 1, selector: (quake) => quake.id },
);
