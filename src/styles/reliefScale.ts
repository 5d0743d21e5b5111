import { THEMES, type ThemeName } from './themes';

export interface ColorRamp {
  elevationsM: number[];
  colors: string[];
  /** The change in brightness per unit of slope toward the light. */
  shadingStrength: number;
}

interface ReliefStyle {
  sea: ColorRamp;
  land: ColorRamp;
  contourColor: string;
}

const SEA_STOPS_M = [-5500, 0];
const LAND_STOPS_M = [0, 1500, 3000, 4200];

/** `npm run assets:build` renders the relief images from these. */
export const RELIEF_STYLES: Record<ThemeName, ReliefStyle> = {
  dark: {
    sea: {
      elevationsM: SEA_STOPS_M,
      colors: [THEMES.dark.colors.sea, '#122B3D'],
      shadingStrength: 1,
    },
    land: {
      elevationsM: LAND_STOPS_M,
      colors: ['#22322F', '#333C3A', '#494844', '#76726B'],
      shadingStrength: 2.2,
    },
    contourColor: 'rgba(244, 241, 234, 0.13)',
  },
  light: {
    sea: {
      elevationsM: SEA_STOPS_M,
      colors: [THEMES.light.colors.sea, '#D3E7EE'],
      shadingStrength: 0.2,
    },
    land: {
      elevationsM: LAND_STOPS_M,
      colors: ['#DCE3C8', '#E6DDC2', '#D8C8B0', '#F7F3EC'],
      shadingStrength: 0.65,
    },
    contourColor: 'rgba(96, 76, 48, 0.2)',
  },
};
