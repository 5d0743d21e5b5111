import type { ScenePalette } from '../types/scene';
import { DEPTH_STOPS, MAX_SCALE_DEPTH_KM } from './depthScale';
import { MAGNITUDE_STYLES } from './magnitudeScale';
import { THEMES } from './themes';

/** Close to the backdrop's color, so that it shows only over terrain and quakes. */
export const SCENE_LABEL_BACKGROUND = '#101B26B8';

/** The 3D scenes are dark in both themes. */
export const SCENE_PALETTE: ScenePalette = {
  background: THEMES.dark.colors.background,
  backgroundCenter: '#132434',
  ocean: '#17405F',
  atmosphere: '#4FA8E0',
  lowland: '#2F5F5E',
  highland: '#96BFBA',
  continent: '#38504A',
  contour: '#B5E6DE',
  coastline: '#93DBD0',
  ring: '#6FA0C4',
  maxDepthKm: MAX_SCALE_DEPTH_KM,
  depthStops: DEPTH_STOPS.map(({ depthKm, color }) => ({
    offset: depthKm / MAX_SCALE_DEPTH_KM,
    color,
  })),
  ageStops: [
    { offset: 0, color: '#4C63B6' },
    { offset: 0.45, color: '#9A62D0' },
    { offset: 0.75, color: '#F4607A' },
    { offset: 0.92, color: '#FF9F4A' },
    { offset: 1, color: '#FFF0B8' },
  ],
  magnitudeColors: MAGNITUDE_STYLES.map(({ color }) => color),
};
