import { createQuake } from '../../../dev/factories/createQuake';
import { selectSourceQuakes } from './liveSources';
import { EMPTY_FEED_STORE } from './mergeQuakes';

const JAPAN = { lat: 38, lon: 142 };

function selectNotableQuakes(significantQuakes, otherQuakes) {
  const stores = {
    all: EMPTY_FEED_STORE,
    significant: { quakes: significantQuakes, windows: [] },
    '2.5': { quakes: otherQuakes, windows: [] },
  };
  return selectSourceQuakes(stores, 'notable');
}

it('adds only M3.5+ quakes in Hawaii to the significant feed', () => {
  const significantQuake = createQuake({ ...JAPAN, mag: 7 });
  const localQuake = createQuake({ mag: 3.46 });

  const quakes = selectNotableQuakes(
    [significantQuake],
    [localQuake, createQuake({ mag: 3.4 }), createQuake({ ...JAPAN, mag: 5 })],
  );

  expect(quakes).toEqual([significantQuake, localQuake]);
});

it('lists once a quake that is in both feeds', () => {
  const quake = createQuake({ mag: 6.5 });

  expect(selectNotableQuakes([quake], [{ ...quake }])).toEqual([quake]);
});
