import type { SwarmTracking } from '../../../types/alertEvent';
import type { Quake, Swarm } from '../../../types/quake';
import { isInRegion } from '../../geometry/regions';
import { detectSwarms, MIN_SWARM_QUAKE_COUNT } from '../../quakes/detectSwarms';

export const EMPTY_SWARM_TRACKING: SwarmTracking = { swarms: [], trackedAt: 0 };

/** Detects the swarms in Hawaii as of `feedTime`. A continuing swarm keeps its id and onset. */
export function trackSwarms(
  previousTracking: SwarmTracking,
  quakes: Quake[],
  feedTime: number,
): SwarmTracking {
  const hawaiiQuakes = quakes.filter((quake) => isInRegion(quake, 'hawaii'));

  function findOnsetTime({ quakeIds }: Swarm): number {
    const qualifyingId = quakeIds[MIN_SWARM_QUAKE_COUNT - 1];
    const qualifyingTime = hawaiiQuakes.find((quake) => quake.id === qualifyingId)?.time ?? 0;
    // A relocated or late-published quake can complete a swarm long after its origin time.
    return Math.max(qualifyingTime, previousTracking.trackedAt);
  }

  const swarms = detectSwarms(hawaiiQuakes, feedTime, previousTracking.swarms).map((swarm) => {
    const previousSwarm = previousTracking.swarms.find(({ id }) => id === swarm.id);
    return {
      ...swarm,
      onsetTime: previousSwarm?.onsetTime ?? findOnsetTime(swarm),
      initialQuakeIds: previousSwarm?.initialQuakeIds ?? swarm.quakeIds,
    };
  });
  return { swarms, trackedAt: feedTime };
}
