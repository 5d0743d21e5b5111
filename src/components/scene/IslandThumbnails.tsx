import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { ISLAND_EXAGGERATION } from '../../services/scene/scenePositions';
import { ISLAND_SPACE } from '../../services/scene/sceneSpaces';
import { projectQuakeSample } from '../../services/scene/thumbnails/thumbnailProjection';
import { traceIslandThumbnail } from '../../services/scene/thumbnails/traceIslandThumbnail';
import { SCENE_PALETTE } from '../../styles/scenePalette';
import { DepthDots } from '../charts/DepthDots';
import { ThumbnailFrame } from './ThumbnailFrame';

const SPIN_AZIMUTH_DEGREES = -55;

function IslandThumbnail({ azimuthDegrees }: { azimuthDegrees: number }): ReactElement {
  const { selection } = useQuakeSelection();
  const { projection, ringPaths, coastlinePath, contourPaths } = useMemo(
    () => traceIslandThumbnail(azimuthDegrees),
    [azimuthDegrees],
  );
  const dots = useMemo(
    () => projectQuakeSample(selection, ISLAND_SPACE, projection, ISLAND_EXAGGERATION),
    [selection, projection],
  );

  return (
    <ThumbnailFrame>
      <Path d={ringPaths[0]} fill={SCENE_PALETTE.ocean} fillOpacity={0.3} />
      <Path d={ringPaths.join('')} fill="none" stroke={SCENE_PALETTE.ring} strokeOpacity={0.3} />
      <Path
        d={coastlinePath}
        fill={SCENE_PALETTE.lowland}
        fillOpacity={0.55}
        stroke={SCENE_PALETTE.coastline}
        strokeOpacity={0.8}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {contourPaths.map((contourPath, contourIndex) => (
        <Path
          key={contourIndex}
          d={contourPath}
          fill={SCENE_PALETTE.highland}
          fillOpacity={0.1}
          stroke={SCENE_PALETTE.contour}
          strokeOpacity={0.3}
          strokeLinejoin="round"
        />
      ))}
      <DepthDots catalog={selection.catalog} dots={dots} />
    </ThumbnailFrame>
  );
}

export const CloudThumbnail = memo(function CloudThumbnail(): ReactElement {
  return <IslandThumbnail azimuthDegrees={ISLAND_SPACE.openingCamera.azimuthDegrees} />;
});

export const SpinThumbnail = memo(function SpinThumbnail(): ReactElement {
  return <IslandThumbnail azimuthDegrees={SPIN_AZIMUTH_DEGREES} />;
});
