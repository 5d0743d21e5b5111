import type { QuakeCatalog } from './catalog';

export type LiveSourceId = 'all' | 'm25' | 'notable';

export type HistoricSourceId = 'bundled' | 'download' | 'file';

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
  newestTime: number;
  count: number;
  loadedAt: number;
  bytes?: number;
}

export type DataSource = LiveDataSource | HistoricDataSource;

export interface HistoricData {
  source: HistoricDataSource;
  catalog: QuakeCatalog;
}
