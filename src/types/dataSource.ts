import type { QuakeCatalog } from './catalog';
import type { RegionId } from './filter';

export type LiveSourceId = 'all' | 'm25' | 'notable';

/** The historic sources whose catalogs the app writes to its file store. */
export type SavedSourceId = 'download' | 'file';

export type HistoricSourceId = 'bundled' | SavedSourceId;

export interface LiveDataSource {
  id: LiveSourceId;
  kind: 'live';
  label: string;
}

export interface HistoricDataSource {
  id: HistoricSourceId;
  kind: 'historic';
  label: string;
  filename?: string;
  oldestTime: number;
  newestTime: number;
  /** The smallest region that contains every quake. */
  enclosingRegion: RegionId;
  count: number;
  loadedAt: number;
  /** The size of the file that was loaded. */
  bytes: number;
}

export type DataSource = LiveDataSource | HistoricDataSource;

export interface HistoricData {
  source: HistoricDataSource;
  catalog: QuakeCatalog;
}

export type LoadOperation = 'open' | 'download' | 'import';

export type LoadProgress =
  | { stage: 'starting' }
  | { stage: 'reading'; loadedBytes: number; totalBytes: number }
  | { stage: 'parsing' };

export interface LoadOptions {
  signal: AbortSignal;
  onProgress(progress: LoadProgress): void;
}

export interface LoadResult extends HistoricData {
  /** Sentences for the user, such as how many features were skipped. */
  notes: string[];
}

/** Text for the user: what failed, and what to do about it. */
export interface LoadFailure {
  title: string;
  message: string;
}
