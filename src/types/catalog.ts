/**
 * A dictionary-encoded string column. Row `i` holds value `codes[i]`, and value `code` is the
 * UTF-8 range `bytes[offsets[code], offsets[code + 1])`, decoded only when it is read.
 */
export interface TextColumn {
  codes: Uint32Array;
  offsets: Uint32Array;
  bytes: Uint8Array;
}

export type TextColumnName =
  'id' | 'aliases' | 'placeOffset' | 'placeName' | 'urlTemplate' | 'magType' | 'type' | 'status';

/** Quakes as columns of length `count`, sorted by ascending time. */
export interface QuakeCatalog {
  sourceId: string;
  count: number;
  times: Float64Array;
  updatedTimes: Float64Array;
  lats: Float64Array;
  lons: Float64Array;
  /** NaN when unknown. */
  depthsKm: Float64Array;
  /** Integer hundredths, or `NULL_MAGNITUDE`. Float32 would display 4.95 as 4.9. */
  magnitudes: Int16Array;
  text: Record<TextColumnName, TextColumn>;
}

/** The rows of `catalog` that pass the filter. `quakeIndexes` ascends, so it is oldest first. */
export interface QuakeSelection {
  catalog: QuakeCatalog;
  quakeIndexes: Uint32Array;
}
