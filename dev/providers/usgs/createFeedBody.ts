import { USGS_URL } from '../../../src/services/http/officialLinks';
import { FEED_PERIODS_MS } from '../../../src/services/quakes/feedWindows';
import type { FeedFamily, FeedId } from '../../../src/types/feed';
import type { Quake } from '../../../src/types/quake';
import { computeSignificance, createUsgsFeature } from './createUsgsFeature';

export const SUMMARY_PATH = '/earthquakes/feed/v1.0/summary';

const FAMILY_FILTERS: Record<FeedFamily, (quake: Quake) => boolean> = {
  all: () => true,
  '2.5': ({ mag }) => mag !== null && mag >= 2.45,
  significant: (quake) => computeSignificance(quake) >= 600,
};

/** Returns the summary feed that USGS would generate from `quakes` at the time `generated`. */
export function createFeedBody(
  { family, period }: FeedId,
  quakes: Quake[],
  generated: number,
): object {
  const features = quakes
    .filter(({ time }) => time >= generated - FEED_PERIODS_MS[period] && time <= generated)
    .filter(FAMILY_FILTERS[family])
    .sort((first, second) => second.time - first.time)
    .map(createUsgsFeature);
  return {
    type: 'FeatureCollection',
    metadata: {
      generated,
      url: `${USGS_URL}${SUMMARY_PATH}/${family}_${period}.geojson`,
      title: `Simulated earthquakes: ${family}, past ${period}`,
      status: 200,
      api: '2.8.2',
      count: features.length,
    },
    features,
  };
}
