import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { describeSwarm } from './describeSwarm';
import { detectSwarms } from './detectSwarms';

const NOW = Date.now();
const DEGREES_PER_KM = 1 / 111.195;

function createCluster(count, ageHours, overrides = {}) {
  return createQuakes(count, (index) => ({
    time: NOW - ageHours * HOUR_MS - index * MINUTE_MS,
    ...overrides,
  }));
}

it.each([
  [9, 0],
  [10, 1],
])('finds in a cluster of %i quakes %i swarms', (quakeCount, expectedCount) => {
  expect(detectSwarms(createCluster(quakeCount, 1), NOW)).toHaveLength(expectedCount);
});

it('ignores quakes older than 24 hours', () => {
  expect(detectSwarms([...createCluster(9, 1), ...createCluster(9, 25)], NOW)).toEqual([]);
});

it('rejects a linked chain with fewer than ten quakes near its centroid', () => {
  const chain = createQuakes(20, (index) => ({ lat: 19.1 + index * 4 * DEGREES_PER_KM }));

  expect(detectSwarms(chain, NOW)).toEqual([]);
});

it.each([
  [4.9, [20]],
  [5.1, [10, 10]],
])('groups two clusters %p km apart into swarms of %p', (distanceKm, expectedCounts) => {
  const quakes = [
    ...createCluster(10, 1, { lat: 19.2 }),
    ...createCluster(10, 1, { lat: 19.2 + distanceKm * DEGREES_PER_KM }),
  ];

  expect(detectSwarms(quakes, NOW).map((swarm) => swarm.count)).toEqual(expectedCounts);
});

it('ends a swarm after 12 hours without a new quake', () => {
  const quakes = createCluster(10, 0);

  expect(detectSwarms(quakes, NOW + 12 * HOUR_MS, detectSwarms(quakes, NOW))).toEqual([]);
});

it('keeps the id after the first quakes leave the 24-hour window', () => {
  const quakes = [...createCluster(5, 20), ...createCluster(5, 1)];
  const previousSwarms = detectSwarms(quakes, NOW);
  const laterTime = NOW + 8 * HOUR_MS;

  const swarms = detectSwarms(
    [...quakes, createQuake({ time: laterTime })],
    laterTime,
    previousSwarms,
  );

  expect(swarms.map((swarm) => swarm.id)).toEqual([previousSwarms[0].id]);
});

it.each([
  [{ lat: 19.19, lon: -155.46, depthKm: 33 }, 'Deep swarm near Pāhala'],
  [{ lat: 19.4, lon: -155.28, depthKm: 1 }, 'Shallow swarm near Kīlauea’s summit'],
])('names a swarm at %p "%s"', (hypocenter, expectedTitle) => {
  const [swarm] = detectSwarms(createCluster(10, 1, hypocenter), NOW);

  expect(describeSwarm(swarm).title).toBe(expectedTitle);
});
