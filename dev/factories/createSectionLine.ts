import type { CrossSectionLine } from '../../src/types/section';

/** Defaults to a saved line from south to north through Kīlauea's summit, 44.48 km long. */
export function createSectionLine(overrides: Partial<CrossSectionLine> = {}): CrossSectionLine {
  return {
    id: 'test-line',
    name: 'Summit transect',
    startLat: 19.2,
    startLon: -155.28,
    endLat: 19.6,
    endLon: -155.28,
    widthKm: 10,
    maxDepthKm: 40,
    preset: false,
    ...overrides,
  };
}
