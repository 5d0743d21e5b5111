import { readFileSync } from 'node:fs';
import { range } from 'd3-array';
import { isInRegion } from '../../../src/services/geometry/regions';
import { parseFeed } from '../../../src/services/quakes/parseFeed';
import { DAY_MS } from '../../../src/services/time/durations';
import type { TimeWindow } from '../../../src/types/filter';
import type { Quake } from '../../../src/types/quake';

const WEEK_MS = 7 * DAY_MS;
/** Relative to the project root, because a bundled benchmark has another `__dirname`. */
const WEEK_FEED_PATH = 'dev/providers/data/usgs-all-week-2018-02-07.geojson';

const weekQuakes = parseFeed(JSON.parse(readFileSync(WEEK_FEED_PATH, 'utf8'))).quakes.filter(
  (quake) => !isInRegion(quake, 'hawaii'),
);

/** Repeats one real week of quakes outside Hawaii in every week that `timeWindow` touches. */
export function replayWorldQuakes({ start, end }: TimeWindow): Quake[] {
  return range(Math.floor(start / WEEK_MS), Math.floor(end / WEEK_MS) + 1).flatMap((weekIndex) =>
    weekQuakes.map((quake) => {
      const id = `${quake.id}w${weekIndex}`;
      return { ...quake, id, ids: [id], time: weekIndex * WEEK_MS + (quake.time % WEEK_MS) };
    }),
  );
}
