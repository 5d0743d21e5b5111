import fc from 'fast-check';
import { createQuake } from '../../../dev/factories/createQuake';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { EMPTY_FEED_STORE, mergeQuakes } from './mergeQuakes';

// Years from the device clock, which merging must not read.
const GENERATED = Date.UTC(2020, 5, 15);
const LATER = GENERATED + MINUTE_MS;
const time = GENERATED - HOUR_MS;

function createResponse(period, generated, quakes) {
  return { feedId: period && { family: 'all', period }, generated, quakes };
}

function mergeResponses(...responses) {
  return responses.reduce(mergeQuakes, EMPTY_FEED_STORE).quakes;
}

it('keeps the record with the newer updated time', () => {
  const newerRecord = createQuake({ id: 'hv1', time, updated: time + 2, mag: 3.1 });
  const olderRecord = createQuake({ id: 'hv1', time, updated: time + 1, mag: 2.8 });

  const quakes = mergeResponses(
    createResponse('day', GENERATED, [newerRecord]),
    createResponse('day', LATER, [olderRecord]),
  );

  expect(quakes).toEqual([newerRecord]);
});

it('keeps the record of the later response on equal updated times, in either arrival order', () => {
  const earlierResponse = createResponse('day', GENERATED, [
    createQuake({ id: 'hv1', time, place: 'Hawaii region' }),
  ]);
  const laterResponse = createResponse('day', LATER, [
    createQuake({ id: 'hv1', time, place: 'Volcano' }),
  ]);

  expect(mergeResponses(earlierResponse, laterResponse)).toEqual(laterResponse.quakes);
  expect(mergeResponses(laterResponse, earlierResponse)).toEqual(laterResponse.quakes);
});

it('joins two stored quakes when a record lists both ids', () => {
  const separateQuakes = [createQuake({ id: 'pt1', time }), createQuake({ id: 'us1', time })];
  const joinedQuake = createQuake({ id: 'hv1', ids: ['hv1', 'pt1', 'us1'], time, updated: LATER });

  const quakes = mergeResponses(
    createResponse('day', GENERATED, separateQuakes),
    createResponse('day', LATER, [joinedQuake]),
  );

  expect(quakes).toEqual([joinedQuake]);
});

it('remembers an id that a later record omits', () => {
  const quakes = mergeResponses(
    createResponse('day', GENERATED, [createQuake({ id: 'us1', ids: ['us1', 'pt1'], time })]),
    createResponse('day', LATER, [createQuake({ id: 'hv1', ids: ['hv1', 'us1'], time })]),
  );

  expect(quakes).toMatchObject([{ id: 'hv1', ids: ['hv1', 'us1', 'pt1'] }]);
});

it('removes a quake that a newer response omits inside its window', () => {
  const quakes = mergeResponses(
    createResponse('day', GENERATED, [createQuake({ time })]),
    createResponse('day', LATER, []),
  );

  expect(quakes).toEqual([]);
});

it('keeps a quake from before the window of a newer response', () => {
  const quake = createQuake({ time: GENERATED - 3 * DAY_MS });

  const quakes = mergeResponses(
    createResponse('week', GENERATED, [quake]),
    createResponse('day', LATER, []),
  );

  expect(quakes).toEqual([quake]);
});

it('adds from an older response only outside the window of a newer one', () => {
  const earlierQuake = createQuake({ time: GENERATED - 3 * DAY_MS });

  const quakes = mergeResponses(
    createResponse('day', LATER, []),
    createResponse('week', GENERATED, [createQuake({ time }), earlierQuake]),
  );

  expect(quakes).toEqual([earlierQuake]);
});

it('removes nothing inside a newer window for an older response', () => {
  const quake = createQuake({ time });

  const quakes = mergeResponses(
    createResponse('day', LATER, [quake]),
    createResponse('week', GENERATED, []),
  );

  expect(quakes).toEqual([quake]);
});

it('removes nothing for an FDSN reply', () => {
  const quake = createQuake({ time });

  const quakes = mergeResponses(
    createResponse('day', GENERATED, [quake]),
    createResponse(null, GENERATED + 90 * DAY_MS, []),
  );

  expect(quakes).toEqual([quake]);
});

it('prunes a quake that is older than the longest fetched period', () => {
  const quakes = mergeResponses(
    createResponse('week', GENERATED, [createQuake({ time: GENERATED - 6.5 * DAY_MS })]),
    createResponse('day', GENERATED + DAY_MS, []),
  );

  expect(quakes).toEqual([]);
});

it('holds exactly the quakes of the newest response in any arrival order', () => {
  const responseArbitrary = fc.record({
    minute: fc.nat(60),
    ids: fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd', 'e')),
  });
  const responsesArbitrary = fc.uniqueArray(responseArbitrary, {
    minLength: 1,
    selector: ({ minute }) => minute,
  });

  fc.assert(
    fc.property(responsesArbitrary, (responses) => {
      const expectedIds = [...responses].sort((first, second) => second.minute - first.minute)[0]
        .ids;

      const quakes = mergeResponses(
        ...responses.map(({ minute, ids }) =>
          createResponse(
            'day',
            GENERATED + minute * MINUTE_MS,
            ids.map((id) => createQuake({ id, time })),
          ),
        ),
      );

      expect(quakes.map((quake) => quake.id).sort()).toEqual([...expectedIds].sort());
    }),
    { seed: 1 },
  );
});
