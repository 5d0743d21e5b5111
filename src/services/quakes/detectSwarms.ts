import { max, median, sum } from 'd3-array';
import type { Coordinates } from '../../types/geometry';
import type { Quake, Swarm } from '../../types/quake';
import { computeDistanceKm, KM_PER_DEGREE } from '../geometry/greatCircle';
import { DAY_MS, HOUR_MS } from '../time/durations';

export const MIN_SWARM_QUAKE_COUNT = 10;
const MAX_CENTROID_DISTANCE_KM = 5;
const LINK_DISTANCE_KM = 5;
const DETECTION_WINDOW_MS = DAY_MS;
const INACTIVITY_TIMEOUT_MS = 12 * HOUR_MS;

function areLinked(first: Quake, second: Quake): boolean {
  // The latitude test rejects most pairs without trigonometry.
  return (
    Math.abs(first.lat - second.lat) * KM_PER_DEGREE <= LINK_DISTANCE_KM &&
    computeDistanceKm(first, second) <= LINK_DISTANCE_KM
  );
}

/** Single-link clustering of epicenters, by breadth-first search. */
function groupByLinkDistance(quakes: Quake[]): Quake[][] {
  const ungroupedQuakes = new Set(quakes);
  const groups: Quake[][] = [];
  for (const seedQuake of quakes) {
    if (!ungroupedQuakes.delete(seedQuake)) continue;
    const group = [seedQuake];
    for (let index = 0; index < group.length; index++) {
      for (const candidate of ungroupedQuakes) {
        if (!areLinked(group[index], candidate)) continue;
        ungroupedQuakes.delete(candidate);
        group.push(candidate);
      }
    }
    groups.push(group);
  }
  return groups;
}

function computeCentroid(quakes: Quake[]): Coordinates {
  return {
    lat: sum(quakes, (quake) => quake.lat) / quakes.length,
    lon: sum(quakes, (quake) => quake.lon) / quakes.length,
  };
}

function selectNearCentroid(quakes: Quake[], centroid: Coordinates): Quake[] {
  return quakes
    .filter((quake) => computeDistanceKm(centroid, quake) <= MAX_CENTROID_DISTANCE_KM)
    .sort((first, second) => first.time - second.time);
}

/** `members` must be sorted by ascending time. */
function createSwarm(id: string, centroid: Coordinates, members: Quake[]): Swarm {
  return {
    id,
    centroidLat: centroid.lat,
    centroidLon: centroid.lon,
    count: members.length,
    start: members[0].time,
    end: members[members.length - 1].time,
    maxMag: max(members, (quake) => quake.mag) ?? null,
    medianDepthKm: median(members, (quake) => quake.depthKm) ?? null,
    quakeIds: members.map((quake) => quake.id),
  };
}

/**
 * Returns the active swarms, largest first. A group that shares a quake with one of
 * `previousSwarms` continues it: it keeps that id, and stays active below `MIN_SWARM_QUAKE_COUNT` until
 * `INACTIVITY_TIMEOUT_MS` passes without a new quake.
 */
export function detectSwarms(quakes: Quake[], now: number, previousSwarms: Swarm[] = []): Swarm[] {
  const recentQuakes = quakes.filter((quake) => quake.time >= now - DETECTION_WINDOW_MS);
  const groups = groupByLinkDistance(recentQuakes).sort(
    (first, second) => second.length - first.length,
  );
  const swarms: Swarm[] = [];
  for (const group of groups) {
    const groupIds = new Set(group.flatMap((quake) => quake.ids));
    const previousSwarm = previousSwarms.find(
      ({ id, quakeIds }) =>
        quakeIds.some((quakeId) => groupIds.has(quakeId)) &&
        !swarms.some((swarm) => swarm.id === id),
    );
    const centroid = computeCentroid(group);
    const members = selectNearCentroid(group, centroid);
    if (members.length < (previousSwarm ? 1 : MIN_SWARM_QUAKE_COUNT)) continue;

    const newestQuake = members[members.length - 1];
    if (now - newestQuake.time >= INACTIVITY_TIMEOUT_MS) continue;
    // After a split, the oldest member's id can already belong to the larger part.
    const isIdTaken = swarms.some((swarm) => swarm.id === `swarm-${members[0].id}`);
    const id = previousSwarm?.id ?? `swarm-${(isIdTaken ? newestQuake : members[0]).id}`;
    swarms.push(createSwarm(id, centroid, members));
  }
  return swarms.sort((first, second) => second.count - first.count);
}
