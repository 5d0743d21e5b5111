import { isInRegion } from '../../../src/services/geometry/regions';
import { describeSwarm } from '../../../src/services/quakes/describeSwarm';
import { detectSwarms } from '../../../src/services/quakes/detectSwarms';
import { DAY_MS } from '../../../src/services/time/durations';
import { MockUsgs } from './MockUsgs';

const NOW = Date.UTC(2027, 0, 9, 12);

function listHawaiiQuakes(now) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  return new MockUsgs().listQuakes(now, DAY_MS).filter((quake) => isInRegion(quake, 'hawaii'));
}

it('starts with a deep swarm at Pāhala', () => {
  const titles = detectSwarms(listHawaiiQuakes(NOW), NOW).map(
    (swarm) => describeSwarm(swarm).title,
  );

  expect(titles).toEqual(['Deep swarm near Pāhala']);
});

it('publishes new quakes only as time passes', () => {
  const isAfterStart = (quake) => quake.time > NOW;

  expect(listHawaiiQuakes(NOW).some(isAfterStart)).toBe(false);
  expect(listHawaiiQuakes(NOW + DAY_MS).some(isAfterStart)).toBe(true);
});
