import { VOLCANOES } from '../geometry/volcanoes';
import { createLineProjection } from './createLineProjection';
import { sampleProfile } from './sampleProfile';

function sampleAt({ lat, lon }) {
  const line = { startLat: lat, startLon: lon, endLat: lat + 0.1, endLon: lon };
  return sampleProfile(createLineProjection(line))[0];
}

it.each([
  { ...VOLCANOES.maunaLoa, surfaceKm: -4.17, crustTopKm: 13, mohoKm: 19 },
  { ...VOLCANOES.kilauea, surfaceKm: -1.25, crustTopKm: 9.5, mohoKm: 14 },
])('matches the published depths under $name within 500 m', (expected) => {
  expect(sampleAt(expected)).toMatchObject({
    surfaceKm: expect.closeTo(expected.surfaceKm, 0),
    crustTopKm: expect.closeTo(expected.crustTopKm, 0),
    mohoKm: expect.closeTo(expected.mohoKm, 0),
  });
});

it('follows the seafloor offshore', () => {
  expect(sampleAt({ lat: 18.8, lon: -154.7 }).surfaceKm).toBeGreaterThan(4);
});
