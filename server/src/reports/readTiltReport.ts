import { max } from 'd3-array';
import { alignTiltPlots } from '../../../src/services/observatory/alignTiltPlots';
import type { TiltReport } from '../../../src/types/observatory';
import type { ServerContext } from '../createServerContext';
import { readTiltPlot } from '../providers/tilt/refreshTiltPlot';
import { TILT_PLOT_IDS } from '../providers/tilt/tiltPlotFiles';

/** Resolves to null until a fetch has succeeded. */
export async function readTiltReport({ database }: ServerContext): Promise<TiltReport | null> {
  const copies = await Promise.all(TILT_PLOT_IDS.map((plotId) => readTiltPlot(database, plotId)));
  const fetchedAt = max(copies, (copy) => copy?.fetchedAt);
  if (fetchedAt === undefined) return null;
  return { fetchedAt, plots: alignTiltPlots(copies.flatMap((copy) => copy?.data ?? [])) };
}
