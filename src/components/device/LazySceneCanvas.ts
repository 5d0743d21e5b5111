import { lazy } from 'react';

/** Defers the evaluation of three and expo-gl until a scene is first shown. */
export const LazySceneCanvas = lazy(async () => ({
  default: (await import('./GlSceneCanvas')).GlSceneCanvas,
}));
