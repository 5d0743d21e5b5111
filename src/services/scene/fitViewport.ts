import type { Size } from '../../types/geometry';
import type { SceneSpace, SceneViewport } from '../../types/scene';

/** The scene extends under the controls instead of shrinking below this part of the height. */
const MIN_HEIGHT_RATIO = 0.4;

/** Fits the opening view of `space` into the part of a view that `insets` leave uncovered. */
export function fitViewport(
  { frameSize, openingCamera }: SceneSpace,
  { width, height }: Size,
  insets = { top: 0, bottom: 0, left: 0, right: 0 },
): SceneViewport {
  const freeWidth = width - insets.left - insets.right;
  const freeHeight = Math.max(height * MIN_HEIGHT_RATIO, height - insets.top - insets.bottom);
  const dpPerUnit = Math.min(freeWidth / frameSize.width, freeHeight / frameSize.height);
  return {
    width,
    height,
    center: { x: insets.left + freeWidth / 2, y: height - insets.bottom - freeHeight / 2 },
    focalLength: dpPerUnit * openingCamera.distance,
  };
}
