import type { ThemeName } from './themes';

/** Rock is dark in both themes, because the shallow end of the depth scale is pale. */
export const ROCK_COLORS = {
  edifice: '#2B3840',
  crust: '#1D2631',
  mantle: '#0F131B',
  boundary: '#F4F1EA',
  magma: '#F4645A',
};

export const SURFACE_COLORS: Record<ThemeName, { ocean: string; profile: string }> = {
  dark: { ocean: '#14344D', profile: '#9FD8CF' },
  light: { ocean: '#C4DFEC', profile: '#6FB3A8' },
};
