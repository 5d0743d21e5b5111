import type { ZodType } from 'zod';
import type { CameraReport, NewsReport, StatusReport, TiltReport } from '../../types/observatory';
import type { AppServices } from '../../types/services';
import { fetchResponse } from '../http/fetchResponse';
import {
  cameraReportSchema,
  newsReportSchema,
  statusReportSchema,
  tiltReportSchema,
} from './observatorySchemas';

export type ServerConnection = Pick<AppServices, 'fetch' | 'config'>;

async function fetchReport<Report>(
  { fetch, config }: ServerConnection,
  path: string,
  schema: ZodType<Report>,
): Promise<Report> {
  const response = await fetchResponse(fetch, config.serverUrl + path);
  return schema.parse(await response.json());
}

export function fetchStatusReport(connection: ServerConnection): Promise<StatusReport> {
  return fetchReport(connection, '/status', statusReportSchema);
}

export function fetchNewsReport(connection: ServerConnection): Promise<NewsReport> {
  return fetchReport(connection, '/news', newsReportSchema);
}

export function fetchTiltReport(connection: ServerConnection): Promise<TiltReport> {
  return fetchReport(connection, '/tilt', tiltReportSchema);
}

export function fetchCameraReport(connection: ServerConnection): Promise<CameraReport> {
  return fetchReport(connection, '/cameras', cameraReportSchema);
}
