const DARK_COLORS = {
  background: '#0B0F14',
  surface: '#151B24',
  surfaceRaised: '#1F2833',
  /** The selected segment of a control that is drawn on `surfaceRaised`. */
  surfaceSelected: '#0B0F14',
  border: '#29333F',
  text: '#F4F1EA',
  textSecondary: '#AEB7C3',
  textTertiary: '#8B96A5',
  accent: '#5AD6C8',
  onAccent: '#06211E',
  /** Text on a magnitude or alert level color. */
  onScale: '#1A1206',
  success: '#5BD68A',
  warning: '#FBBF54',
  danger: '#FF8478',
  /** A chart series that has no scale of its own. */
  data: '#F98A3C',
  thumb: '#FFFFFF',
  markerOutline: '#1A1206',
  sea: '#09131F',
  land: '#28352F',
  coastline: '#6F9A93',
};

export type ColorName = keyof typeof DARK_COLORS;

export type ThemeName = 'dark' | 'light';

export interface Theme {
  name: ThemeName;
  colors: Record<ColorName, string>;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: DARK_COLORS },
  light: {
    name: 'light',
    colors: {
      background: '#F6F3ED',
      surface: '#FFFFFF',
      surfaceRaised: '#ECE7DE',
      surfaceSelected: '#FFFFFF',
      border: '#E0DACE',
      text: '#14181E',
      textSecondary: '#4B5562',
      textTertiary: '#5F6977',
      accent: '#08706A',
      onAccent: '#FFFFFF',
      onScale: '#1A1206',
      success: '#17753D',
      warning: '#8A5300',
      danger: '#B3261E',
      data: '#E5622A',
      thumb: '#FFFFFF',
      markerOutline: '#6B4A16',
      sea: '#A9CBDD',
      land: '#DCE3C8',
      coastline: '#6C8C8A',
    },
  },
};
