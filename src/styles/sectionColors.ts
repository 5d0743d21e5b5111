import type { ThemeName } from './themes';

/** Rock is dark in both themes, because the shallow end of the depth scale is pale. */
export const ROCK_COLORS = {
  edifice: '#27333B',
  crust: '#1B232E',
  mantle: '#0F131B',
  boundary: '#F4F1EA',
};

export const SURFACE_COLORS: Record<ThemeName, { ocean: string; profile: string }> = {
  dark: { ocean: '#14344D', profile: '#9FD8CF' },
  light: { ocean: '#C4DFEC', profile: '#6FB3A8' },
};
