import type { QuakeCatalog } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import type { SlicedTask } from '../../types/slicedTask';
import { encodeMagnitude } from '../quakes/magnitude';
import { processInSlices } from '../scheduling/slicedTasks';
import { ensureCapacity } from './ensureCapacity';
import { encodeQuakeText } from './quakeText';
import { sortIndexesByValue } from './sortIndexesByValue';
import { createDictionaryBuilder, mapTextColumns, TEXT_COLUMN_NAMES } from './textColumn';

/** The position of each field in a buffered row. The text codes follow `firstCode`. */
const OFFSETS = { updated: 0, lat: 1, lon: 2, depthKm: 3, magnitude: 4, firstCode: 5 };
const ROW_LENGTH = OFFSETS.firstCode + TEXT_COLUMN_NAMES.length;
/** Rows are buffered in blocks, so that growth never copies them. */
const BLOCK_ROW_COUNT = 1024;

interface CatalogBuilder {
  hasId(id: string): boolean;
  /** Adds a row. An empty or repeated id gets the row number as a suffix, so ids are unique. */
  addQuake(quake: Quake): void;
  /** Sorts the rows by time. Rows with equal times keep the order in which they were added. */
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

  function addQuake(quake: Quake): void {
    const rowStart = (count % BLOCK_ROW_COUNT) * ROW_LENGTH;
    if (rowStart === 0) blocks.push(new Float64Array(BLOCK_ROW_COUNT * ROW_LENGTH));
    const block = blocks[blocks.length - 1];
    block[rowStart + OFFSETS.updated] = quake.updated;
    block[rowStart + OFFSETS.lat] = quake.lat;
    block[rowStart + OFFSETS.lon] = quake.lon;
    block[rowStart + OFFSETS.depthKm] = quake.depthKm ?? NaN;
    block[rowStart + OFFSETS.magnitude] = encodeMagnitude(quake.mag);

    const text = encodeQuakeText(ensureUniqueId(quake));
    for (let columnIndex = 0; columnIndex < TEXT_COLUMN_NAMES.length; columnIndex++) {
      const name = TEXT_COLUMN_NAMES[columnIndex];
      const code = dictionaries[name].encodeValue(text[name]);
      block[rowStart + OFFSETS.firstCode + columnIndex] = code;
    }
    times = ensureCapacity(times, count + 1, Float64Array);
    times[count++] = quake.time;
  }

  function* buildCatalog(): SlicedTask<QuakeCatalog> {
    const rowIndexes = yield* sortIndexesByValue(times.subarray(0, count));

    function* fillColumn<Column extends Float64Array | Int16Array | Uint32Array>(
      column: Column,
      fieldOffset: number,
    ): SlicedTask<Column> {
      yield;
      yield* processInSlices(count, (start, end) => {
        for (let position = start; position < end; position++) {
          const rowIndex = rowIndexes[position];
          const indexInBlock = rowIndex % BLOCK_ROW_COUNT;
          const block = blocks[(rowIndex - indexInBlock) / BLOCK_ROW_COUNT];
          column[position] = block[indexInBlock * ROW_LENGTH + fieldOffset];
        }
      });
      return column;
    }

    const sortedTimes = new Float64Array(count);
    yield* processInSlices(count, (start, end) => {
      for (let index = start; index < end; index++) sortedTimes[index] = times[rowIndexes[index]];
    });
    const text = mapTextColumns((name) => ({
      codes: new Uint32Array(count),
      ...dictionaries[name].getDictionary(),
    }));
    for (const [columnIndex, name] of TEXT_COLUMN_NAMES.entries()) {
      yield* fillColumn(text[name].codes, OFFSETS.firstCode + columnIndex);
    }
    return {
      sourceId,
      count,
      times: sortedTimes,
      updatedTimes: yield* fillColumn(new Float64Array(count), OFFSETS.updated),
      lats: yield* fillColumn(new Float64Array(count), OFFSETS.lat),
      lons: yield* fillColumn(new Float64Array(count), OFFSETS.lon),
      depthsKm: yield* fillColumn(new Float64Array(count), OFFSETS.depthKm),
      magnitudes: yield* fillColumn(new Int16Array(count), OFFSETS.magnitude),
      text,
    };
  }

  return { hasId: dictionaries.id.hasValue, addQuake, buildCatalog };
}
