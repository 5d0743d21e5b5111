import { createLineProjection } from './createLineProjection';
import { intersectStructures } from './intersectStructures';
import { PRESET_LINES } from './presetLines';

const KM_PER_LAT = 111.195;

function intersectLine(line, widthKm = 50) {
  return intersectStructures(createLineProjection(line), widthKm);
}

function createMeridianLine(lon, startLat, endLat) {
  return { startLat, startLon: lon, endLat, endLon: lon };
}

function createParallelLine(lat) {
  return { startLat: lat, startLon: -155.7, endLat: lat, endLon: -155.2 };
}

it('cuts an ellipsoid in full through its center', () => {
  const { bodies } = intersectLine(createMeridianLine(-155.45, 19.09, 19.29));

  expect(bodies).toMatchObject([
    {
      name: 'Pāhala sills',
      startKm: expect.closeTo(0.1 * KM_PER_LAT - 7.5),
      endKm: expect.closeTo(0.1 * KM_PER_LAT + 7.5),
      topKm: 29,
      bottomKm: 43,
    },
  ]);
});

it('cuts an ellipsoid at 0.8 of its size when the line passes at 0.6 of its radius', () => {
  const [body] = intersectLine(createParallelLine(19.19 + 4.5 / KM_PER_LAT)).bodies;

  expect(body.endKm - body.startKm).toBeCloseTo(0.8 * 15);
  expect(body.bottomKm - body.topKm).toBeCloseTo(0.8 * 14);
});

it('omits a body that is inside the swath but beside the line', () => {
  expect(intersectLine(createParallelLine(19.19 - 8 / KM_PER_LAT)).bodies).toEqual([]);
});

it('omits a body that only the extension of the line crosses', () => {
  expect(intersectLine(createMeridianLine(-155.45, 19.3, 19.6)).bodies).toEqual([]);
});

it('cuts a prism that contains the whole line', () => {
  const { bodies } = intersectLine(createMeridianLine(-155.24, 19.33, 19.37));

  expect(bodies).toMatchObject([
    {
      name: 'Mantle fault zone',
      startKm: expect.closeTo(-0.02 * KM_PER_LAT),
      endKm: expect.closeTo(0.07 * KM_PER_LAT),
    },
  ]);
});

it('finds no decollement under Mauna Kea', () => {
  expect(intersectLine(createMeridianLine(-155.47, 19.7, 20)).decollements).toEqual([]);
});

it('locates a fault where the line crosses its trace', () => {
  const { surfaceFeatures } = intersectLine(createMeridianLine(-155.19, 19.2, 19.34), 1);

  expect(surfaceFeatures).toEqual([
    { name: 'Hilina faults', kind: 'surface', alongKm: expect.closeTo(0.1125 * KM_PER_LAT) },
  ]);
});

it.each([
  ['Kīlauea SW rift', ['Kīlauea', 'Pāhala sills', 'Halemaʻumaʻu reservoir']],
  ['Kīlauea summit', ['Halemaʻumaʻu reservoir', 'South caldera reservoir']],
  ['Kīlauea south flank', ['East Rift', 'Hilina faults']],
  ['Deep Pāhala', ['Pāhala sills']],
  ['Mauna Loa summit', ['Mauna Loa', 'Magma reservoir']],
  ['Kona to Puna', ['Mauna Loa', 'Kīlauea']],
  ['Hualālai to Mauna Kea', ['Hualālai', 'Mauna Kea']],
  ['Kamaʻehuakanaloa', ['Kamaʻehuakanaloa']],
])('the preset %s crosses %j', (presetName, expectedNames) => {
  const line = PRESET_LINES.find(({ name }) => name === presetName);

  const { bodies, surfaceFeatures } = intersectLine(line, line.widthKm);

  expect([...bodies, ...surfaceFeatures].map(({ name }) => name)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});
