import type { TiltPlot, TiltPlotId, TiltSample } from '../../../../src/types/observatory';
import type { ServerContext } from '../../createServerContext';
import { saveImage } from '../../database/imageRepository';
import {
  readProviderCopy,
  saveProviderCopy,
  type ProviderCopy,
} from '../../database/providerStateRepository';
import type { Database } from '../../database/tables';
import { fetchFromProvider } from '../fetchFromProvider';
import { refreshProviderCopy } from '../refreshProviderCopy';
import { digitizeTiltPlot } from './digitizeTiltPlot';
import { decodeImage, type RasterImage } from './rasterImage';
import { TILT_PLOT_DIRECTORY, TILT_PLOT_FILES } from './tiltPlotFiles';

const MAX_DURATION_ERROR_FRACTION = 0.05;

function getProviderName(plotId: TiltPlotId): string {
  return `tilt:${plotId}`;
}

export function readTiltPlot(
  database: Database,
  plotId: TiltPlotId,
): Promise<ProviderCopy<TiltPlot> | null> {
  return readProviderCopy(database, getProviderName(plotId));
}

function digitizeSamples(image: RasterImage, expectedDurationMs: number): TiltSample[] {
  const { timeWindow, samples } = digitizeTiltPlot(image);
  const durationMs = timeWindow.end - timeWindow.start;
  if (Math.abs(durationMs / expectedDurationMs - 1) > MAX_DURATION_ERROR_FRACTION) {
    throw new Error(`Plot must span ${expectedDurationMs} ms; its caption spans ${durationMs} ms`);
  }
  return samples;
}

/**
 * An incomplete download changes nothing. A complete image that cannot be digitized is stored for
 * display, beside the samples of the last image that could.
 */
export async function refreshTiltPlot(context: ServerContext, id: TiltPlotId): Promise<void> {
  const { config, database } = context;
  const { filename, durationMs } = TILT_PLOT_FILES[id];
  const originalUrl = `${config.HVO_URL}${TILT_PLOT_DIRECTORY}/${filename}`;

  await refreshProviderCopy(context, getProviderName(id), async (): Promise<TiltPlot> => {
    const response = await fetchFromProvider(originalUrl);
    const bytes = Buffer.from(await response.arrayBuffer());
    const image = await decodeImage(bytes);
    const imageUrl = await saveImage(database, { filename, content_type: 'image/png', bytes });
    const source = { id, imageUrl, originalUrl };
    try {
      return { ...source, samples: digitizeSamples(image, durationMs), isRejected: false };
    } catch (error) {
      const samples = (await readTiltPlot(database, id))?.data.samples ?? [];
      const rejectedPlot: TiltPlot = { ...source, samples, isRejected: true };
      await saveProviderCopy(database, getProviderName(id), rejectedPlot);
      throw error;
    }
  });
}
