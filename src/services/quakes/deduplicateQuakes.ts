import type { Quake } from '../../types/quake';

function mergeRecords(earlierRecord: Quake, laterRecord: Quake): Quake {
  const newestRecord = earlierRecord.updated > laterRecord.updated ? earlierRecord : laterRecord;
  const ids = new Set([...newestRecord.ids, ...earlierRecord.ids, ...laterRecord.ids]);
  return ids.size === newestRecord.ids.length ? newestRecord : { ...newestRecord, ids: [...ids] };
}

/**
 * Returns one record per event: the newest `updated`, or the last of `records` on a tie, with the
 * ids of all its versions. Uses `ids` because USGS reassigns `id` when another network takes over.
 */
export function deduplicateQuakes(records: Quake[]): Quake[] {
  const quakeById = new Map<string, Quake>();
  for (const record of records) {
    let quake = record;
    for (const id of record.ids) {
      const earlierRecord = quakeById.get(id);
      if (earlierRecord) quake = mergeRecords(earlierRecord, quake);
    }
    for (const id of quake.ids) quakeById.set(id, quake);
  }
  return [...new Set(quakeById.values())];
}
