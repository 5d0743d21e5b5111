import type { QuakeCatalog } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import type { SlicedTask } from '../../types/slicedTask';
import { encodeMagnitude } from '../quakes/magnitude';
import { processInSlices } from '../scheduling/slicedTasks';
import { ensureCapacity } from './ensureCapacity';
import { encodeQuakeText } from './quakeText';
import { sortIndexesByValue } from './sortIndexesByValue';
import { createDictionaryBuilder, mapTextColumns } from './textColumn';

/** The fields other than the time. `addQuake` writes them in the order that `copyRows` reads. */
const ROW_LENGTH = 13;
/** Rows are buffered in blocks, so that growth never copies them. */
const BLOCK_ROW_COUNT = 1024;
const SLICE_ROW_COUNT = 4000;

interface CatalogBuilder {
  hasId(id: string): boolean;
  /** Adds a row. An empty or repeated id gets the row number as a suffix, so ids are unique. */
  addQuake(quake: Quake): void;
  /** Sorts the rows by time into columns. No row can be added afterwards. */
  buildCatalog(): SlicedTask<QuakeCatalog>;
}

export function createCatalogBuilder(sourceId: string): CatalogBuilder {
  const dictionaries = mapTextColumns(createDictionaryBuilder);
  const blocks: Float64Array[] = [];
  let times = new Float64Array(0);
  let count = 0;

  function ensureUniqueId(quake: Quake): Quake {
    let id = quake.id;
    while (id === '' || dictionaries.id.hasValue(id)) id = `${id || 'row'}-${count + 1}`;
    if (id === quake.id) return quake;
    return { ...quake, id, ids: [id, ...quake.ids.filter((alias) => alias !== quake.id)] };
  }

  // The columns are spelled out, because a loop over their names is slow without a JIT.
  function addQuake(quake: Quake): void {
    const text = encodeQuakeText(ensureUniqueId(quake));
    let offset = (count % BLOCK_ROW_COUNT) * ROW_LENGTH;
    if (offset === 0) blocks.push(new Float64Array(BLOCK_ROW_COUNT * ROW_LENGTH));
    const block = blocks[blocks.length - 1];
    block[offset++] = quake.updated;
    block[offset++] = quake.lat;
    block[offset++] = quake.lon;
    block[offset++] = quake.depthKm ?? NaN;
    block[offset++] = encodeMagnitude(quake.mag);
    block[offset++] = dictionaries.id.encodeValue(text.id);
    block[offset++] = dictionaries.aliases.encodeValue(text.aliases);
    block[offset++] = dictionaries.placeOffset.encodeValue(text.placeOffset);
    block[offset++] = dictionaries.placeName.encodeValue(text.placeName);
    block[offset++] = dictionaries.urlTemplate.encodeValue(text.urlTemplate);
    block[offset++] = dictionaries.magType.encodeValue(text.magType);
    block[offset++] = dictionaries.type.encodeValue(text.type);
    block[offset] = dictionaries.status.encodeValue(text.status);
    times = ensureCapacity(times, count + 1, Float64Array);
    times[count++] = quake.time;
  }

  function copyRows(rowIndexes: Uint32Array, catalog: QuakeCatalog): SlicedTask<void> {
    const { text } = catalog;
    function copySlice(start: number, end: number): void {
      for (let index = start; index < end; index++) {
        const rowIndex = rowIndexes[index];
        const block = blocks[Math.floor(rowIndex / BLOCK_ROW_COUNT)];
        let offset = (rowIndex % BLOCK_ROW_COUNT) * ROW_LENGTH;
        catalog.times[index] = times[rowIndex];
        catalog.updatedTimes[index] = block[offset++];
        catalog.lats[index] = block[offset++];
        catalog.lons[index] = block[offset++];
        catalog.depthsKm[index] = block[offset++];
        catalog.magnitudes[index] = block[offset++];
        text.id.codes[index] = block[offset++];
        text.aliases.codes[index] = block[offset++];
        text.placeOffset.codes[index] = block[offset++];
        text.placeName.codes[index] = block[offset++];
        text.urlTemplate.codes[index] = block[offset++];
        text.magType.codes[index] = block[offset++];
        text.type.codes[index] = block[offset++];
        text.status.codes[index] = block[offset];
      }
    }
    return processInSlices(count, copySlice, SLICE_ROW_COUNT);
  }

  function* buildCatalog(): SlicedTask<QuakeCatalog> {
    const text = mapTextColumns((name) => ({
      ...dictionaries[name].finishDictionary(),
      codes: new Uint32Array(count),
    }));
    yield;
    const rowIndexes = yield* sortIndexesByValue(times.subarray(0, count));
    const catalog: QuakeCatalog = {
      sourceId,
      count,
      times: new Float64Array(count),
      updatedTimes: new Float64Array(count),
      lats: new Float64Array(count),
      lons: new Float64Array(count),
      depthsKm: new Float64Array(count),
      magnitudes: new Int16Array(count),
      text,
    };
    yield;
    yield* copyRows(rowIndexes, catalog);
    return catalog;
  }

  return { hasId: dictionaries.id.hasValue, addQuake, buildCatalog };
}
