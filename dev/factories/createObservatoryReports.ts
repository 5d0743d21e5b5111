import { range } from 'd3-array';
import { VOLCANO_IDS } from '../../src/services/geometry/volcanoes';
import { createVolcanoStatus } from '../../src/services/observatory/createVolcanoStatus';
import { DAY_MS, HOUR_MS } from '../../src/services/time/durations';
import type {
  Camera,
  NoticeSummary,
  StatusReport,
  TiltPlot,
  TiltPlotId,
  TiltReport,
} from '../../src/types/observatory';

const PLOT_DURATIONS_MS = { twoDay: 2 * DAY_MS, week: 7 * DAY_MS, month: 30 * DAY_MS };
const PLOT_INTERVAL_COUNT = 720;

/** Returns radial tilt in µrad at an epoch time. */
type RadialTiltFunction = (time: number) => number;

let noticeCount = 0;

export function createNotice(overrides: Partial<NoticeSummary> = {}): NoticeSummary {
  const sentence = overrides.sentence ?? 'The summit eruption is paused.';
  noticeCount += 1;
  return {
    id: `notice${noticeCount}`,
    volcano: 'kilauea',
    type: 'update',
    title: 'Kīlauea daily update',
    published: Date.now() - HOUR_MS,
    alertLevel: 'advisory',
    colorCode: 'yellow',
    synopsis: sentence,
    phase: 'inactive',
    sentence,
    episodeNumber: null,
    reportsLavaFlows: false,
    forecast: null,
    url: `https://hvo.test/notice${noticeCount}`,
    ...overrides,
  };
}

/** `notices` is oldest first. */
export function createStatusReport(notices: NoticeSummary[] = [createNotice()]): StatusReport {
  const volcanoes = VOLCANO_IDS.map((volcano) => createVolcanoStatus(volcano, notices, []));
  return { fetchedAt: Date.now(), volcanoes, notices };
}

export function createTiltPlot(
  id: TiltPlotId,
  getRadial: RadialTiltFunction,
  endTime = Date.now(),
): TiltPlot {
  const intervalMs = PLOT_DURATIONS_MS[id] / PLOT_INTERVAL_COUNT;
  const samples = range(-PLOT_INTERVAL_COUNT, 1).map((index) => {
    const time = endTime + index * intervalMs;
    return { station: 'UWD', time, radialMicrorad: getRadial(time), tangentialMicrorad: 0 };
  });
  return {
    id,
    samples,
    isRejected: false,
    imageUrl: `/images/${id}.png`,
    originalUrl: `https://hvo.test/${id}.png`,
  };
}

export function createTiltReport(
  getRadial: RadialTiltFunction = () => 0,
  endTime = Date.now(),
): TiltReport {
  const plotIds: TiltPlotId[] = ['twoDay', 'week', 'month'];
  return { fetchedAt: endTime, plots: plotIds.map((id) => createTiltPlot(id, getRadial, endTime)) };
}

export function createCamera(capturedAt: number, overrides: Partial<Camera> = {}): Camera {
  return {
    id: 'V1cam',
    name: 'Halemaʻumaʻu',
    viewpoint: 'Northwest rim',
    volcano: 'kilauea',
    group: 'kilauea',
    operator: 'USGS',
    image: {
      imageUrl: `/images/V1cam.jpg?v=${capturedAt}`,
      thumbnailUrl: `/images/V1cam-thumbnail.jpg?v=${capturedAt}`,
      aspectRatio: 16 / 9,
      capturedAt,
    },
    ...overrides,
  };
}
