import type { PickedFile } from '../../src/types/fileExchange';
import { createPickedFile } from '../FakeFileExchange';

/** Defaults to a valid feature that has no id, place or depth. */
export function createFeature(
  properties: object = {},
  coordinates: unknown[] = [-155, 19],
): object {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties: { mag: 3, time: '2018-05-04T22:32:54Z', ...properties },
  };
}

export function createFeatureFile(features: unknown[], name = 'quakes.geojson'): PickedFile {
  return createPickedFile(name, JSON.stringify({ type: 'FeatureCollection', features }));
}
