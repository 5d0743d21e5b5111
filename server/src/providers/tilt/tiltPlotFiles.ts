import { DAY_MS } from '../../../../src/services/time/durations';
import type { TiltPlotId } from '../../../../src/types/observatory';

export const TILT_PLOT_DIRECTORY = '/vsc/captures/kilauea';

export const TILT_PLOT_IDS = ['twoDay', 'week', 'month'] as const;

export const TILT_PLOT_FILES: Record<TiltPlotId, { filename: string; durationMs: number }> = {
  twoDay: { filename: 'UWD-TILT-2day.png', durationMs: 2 * DAY_MS },
  week: { filename: 'UWD-TILT-week.png', durationMs: 7 * DAY_MS },
  month: { filename: 'UWD-TILT-month.png', durationMs: 30 * DAY_MS },
};
