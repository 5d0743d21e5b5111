import { readFile } from 'node:fs/promises';
import { parse } from 'papaparse';
import { z } from 'zod';
import { getEventPageUrl } from '../../src/services/http/officialLinks';
import type { Quake } from '../../src/types/quake';

const TABLE_PATH = 'assets/source/notable-earthquakes.csv';

const rowSchema = z.object({
  time: z.coerce.date(),
  latitude: z.number(),
  longitude: z.number(),
  depth: z.number().nullable(),
  mag: z.number(),
  magType: z.string().nullable(),
  place: z.string(),
  usgsId: z.string().nullable(),
});

function convertRow(row: z.infer<typeof rowSchema>): Quake {
  const id = row.usgsId ?? `hawaii${row.time.toISOString().replace(/\D/g, '').slice(0, 12)}`;
  return {
    id,
    ids: [id],
    time: row.time.getTime(),
    updated: row.time.getTime(),
    lat: row.latitude,
    lon: row.longitude,
    depthKm: row.depth,
    mag: row.mag,
    magType: row.magType ?? '',
    place: row.place,
    url: row.usgsId === null ? '' : getEventPageUrl(row.usgsId),
    type: 'earthquake',
    status: '',
    sourceId: 'bundled',
  };
}

/** Reads the table of published earthquakes from which the committed catalog is built. */
export async function readNotableQuakes(): Promise<Quake[]> {
  const text = await readFile(TABLE_PATH, 'utf8');
  const { data } = parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  return z.array(rowSchema).parse(data).map(convertRow);
}
