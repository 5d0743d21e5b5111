import { useState } from 'react';
import type { ColorMode, PointCloud } from '../../types/scene';

/** Magnitude is available only for voxels, and is their default. Depth is the default otherwise. */
export function useColorMode(
  pointCloud: PointCloud | null,
): [ColorMode, (colorMode: ColorMode) => void] {
  const [preferredMode, setPreferredMode] = useState<ColorMode>('magnitude');
  const isAvailable = preferredMode !== 'magnitude' || pointCloud?.isGrouped;
  return [isAvailable ? preferredMode : 'depth', setPreferredMode];
}
