import type { Feature, Point } from 'geojson';
import { USGS_URL } from '../../../src/services/http/officialLinks';
import type { Quake } from '../../../src/types/quake';

/** The magnitude term of the USGS significance score. */
export function computeSignificance({ mag }: Quake): number {
  return Math.round((100 * Math.max(0, mag ?? 0) ** 2) / 6.5);
}

/** Returns `quake` with every field of a USGS GeoJSON summary feature. */
export function createUsgsFeature(quake: Quake): Feature<Point> {
  const network = quake.id.slice(0, 2);
  return {
    type: 'Feature',
    properties: {
      mag: quake.mag,
      place: quake.place,
      time: quake.time,
      updated: quake.updated,
      tz: null,
      url: quake.url,
      detail: `${USGS_URL}/earthquakes/feed/v1.0/detail/${quake.id}.geojson`,
      felt: null,
      cdi: null,
      mmi: null,
      alert: null,
      status: quake.status,
      tsunami: 0,
      sig: computeSignificance(quake),
      net: network,
      code: quake.id.slice(2),
      ids: `,${quake.ids.join(',')},`,
      sources: `,${network},`,
      types: ',origin,phase-data,',
      nst: 32,
      dmin: 0.0312,
      rms: 0.12,
      gap: 96,
      magType: quake.magType,
      type: quake.type,
      title: `M ${quake.mag?.toFixed(1) ?? '?'} - ${quake.place}`,
    },
    // NaN serializes as the null that USGS sends for an unknown depth.
    geometry: { type: 'Point', coordinates: [quake.lon, quake.lat, quake.depthKm ?? NaN] },
    id: quake.id,
  };
}
