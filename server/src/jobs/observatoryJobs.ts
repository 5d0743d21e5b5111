import { range } from 'd3-array';
import type { TiltPlotId } from '../../../src/types/observatory';
import type { ServerContext } from '../createServerContext';
import { CAMERA_SOURCES } from '../providers/cameras/cameraSources';
import { refreshCamera } from '../providers/cameras/refreshCamera';
import { refreshNotices } from '../providers/hans/refreshNotices';
import { refreshTiltPlot } from '../providers/tilt/refreshTiltPlot';
import type { JobDefinition } from './JobDefinition';

/** Bounds the database connections in use, yet ends within the interval if all time out. */
const CAMERA_BATCH_SIZE = 3;

interface FetchJob extends JobDefinition {
  runJob(context: ServerContext): Promise<void>;
}

function defineTiltJob(plotId: TiltPlotId, schedule: string): FetchJob {
  return {
    name: `fetchTilt_${plotId}`,
    schedule,
    runJob: (context) => refreshTiltPlot(context, plotId),
  };
}

export const fetchNoticesJob: FetchJob = {
  name: 'fetchNotices',
  schedule: '* * * * *',
  runJob: refreshNotices,
};

export const TILT_JOBS: Record<TiltPlotId, FetchJob> = {
  twoDay: defineTiltJob('twoDay', '*/5 * * * *'),
  week: defineTiltJob('week', '*/10 * * * *'),
  month: defineTiltJob('month', '*/30 * * * *'),
};

export const fetchCamerasJob: FetchJob = {
  name: 'fetchCameras',
  schedule: '*/5 * * * *',
  async runJob(context) {
    for (const index of range(0, CAMERA_SOURCES.length, CAMERA_BATCH_SIZE)) {
      const sources = CAMERA_SOURCES.slice(index, index + CAMERA_BATCH_SIZE);
      await Promise.all(sources.map((source) => refreshCamera(context, source)));
    }
  },
};

export const OBSERVATORY_JOBS = [fetchNoticesJob, ...Object.values(TILT_JOBS), fetchCamerasJob];
