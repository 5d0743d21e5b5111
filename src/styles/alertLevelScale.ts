import type { AlertLevel, ColorCode } from '../types/observatory';

export const COLOR_CODE_COLORS: Record<ColorCode, string> = {
  unassigned: '#C9CFD8',
  green: '#7ADB9C',
  yellow: '#F5D547',
  orange: '#F98A3C',
  red: '#F4645A',
};

/** Backgrounds for `onScale` text, the same in both themes. */
export const ALERT_LEVEL_COLORS: Record<AlertLevel, string> = {
  unassigned: COLOR_CODE_COLORS.unassigned,
  normal: COLOR_CODE_COLORS.green,
  advisory: COLOR_CODE_COLORS.yellow,
  watch: COLOR_CODE_COLORS.orange,
  warning: COLOR_CODE_COLORS.red,
};
