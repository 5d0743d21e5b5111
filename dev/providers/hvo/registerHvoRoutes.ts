import type { FastifyInstance } from 'fastify';
import { CAMERA_SOURCES } from '../../../server/src/providers/cameras/cameraSources';
import { findVolcanoId, HANS_API_PATH } from '../../../server/src/providers/hans/hansIdentifiers';
import {
  TILT_PLOT_DIRECTORY,
  TILT_PLOT_FILES,
} from '../../../server/src/providers/tilt/tiltPlotFiles';
import { getCaptureTime, renderCameraFrame } from './cameras/renderCameraFrame';
import {
  createMonitoredResponse,
  createNewestResponse,
  createSearchResponse,
  findNewestNotice,
} from './hansResponses';
import type { MockHvo } from './MockHvo';
import { encodePng, renderTiltPlot } from './renderTiltPlot';
import { simulateTilt } from './simulateTilt';

function registerNoticeRoutes(app: FastifyInstance, { notices }: MockHvo): void {
  app.get(`${HANS_API_PATH}/volcano/getMonitoredVolcanoes`, () => createMonitoredResponse(notices));
  app.get<{ Params: { vnum: string } }>(
    `${HANS_API_PATH}/volcano/newestForVolcano/:vnum`,
    (request) => {
      const notice = findNewestNotice(notices, findVolcanoId(request.params.vnum));
      return notice ? createNewestResponse(notice) : [];
    },
  );
  app.post<{ Body: { pageIndex?: number } }>(`${HANS_API_PATH}/search/search`, (request) =>
    createSearchResponse(notices, request.body.pageIndex),
  );
}

function registerImageRoutes(app: FastifyInstance, hvo: MockHvo): void {
  for (const { filename, durationMs } of Object.values(TILT_PLOT_FILES)) {
    app.get(`${TILT_PLOT_DIRECTORY}/${filename}`, (_request, reply) => {
      const end = hvo.getPlotEndTime();
      reply.type('image/png').header('Last-Modified', new Date(end).toUTCString());
      return encodePng(
        renderTiltPlot({
          timeWindow: { start: end - durationMs, end },
          getTilt: (time) => simulateTilt(time, hvo.deflations),
        }),
      );
    });
  }
  for (const { id, path } of CAMERA_SOURCES) {
    app.get(path, (_request, reply) => {
      const capturedAt = getCaptureTime(id, Date.now());
      reply.type('image/jpeg').header('Last-Modified', new Date(capturedAt).toUTCString());
      return renderCameraFrame(id, hvo.phase, capturedAt);
    });
  }
}

/** Serves HVO's notices, plots and cameras, and NOAA's camera. */
export function registerHvoRoutes(app: FastifyInstance, hvo: MockHvo): void {
  app.register(async (providerApp) => {
    providerApp.addHook('onRequest', async (request, reply) => {
      hvo.requestedPaths.push(request.url);
      const override = hvo.imageOverrides.get(request.url);
      if (override) return reply.header('Last-Modified', new Date().toUTCString()).send(override);
    });
    registerNoticeRoutes(providerApp, hvo);
    registerImageRoutes(providerApp, hvo);
  });
  app.post('/simulate/tilt', () => ({ message: hvo.simulateTilt() }));
  app.post('/simulate/lava', () => ({ message: hvo.simulateLava() }));
  app.post('/simulate/fountain', () => ({ message: hvo.simulateFountain() }));
  app.post('/simulate/pause', () => ({ message: hvo.simulatePause() }));
}
