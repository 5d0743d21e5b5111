import { groups, sort } from 'd3-array';
import { memo, useId, useMemo, useState, type ReactElement } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { worldwideSelectionAtom } from '../../hooks/atoms/selectionAtoms';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { decodeMagnitude, getMagnitudeClass } from '../../services/quakes/magnitude';
import { GLOBE_DEPTH_EXAGGERATION, GLOBE_SPACE } from '../../services/scene/sceneSpaces';
import { projectQuakeSample } from '../../services/scene/thumbnails/thumbnailProjection';
import {
  GLOBE_CENTER,
  GLOBE_RADIUS,
  traceGlobeThumbnail,
} from '../../services/scene/thumbnails/traceGlobeThumbnail';
import { MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import { SCENE_PALETTE } from '../../styles/scenePalette';
import { ThumbnailFrame } from './ThumbnailFrame';

const ATMOSPHERE_RATIO = 1.16;

export const GlobeThumbnail = memo(function GlobeThumbnail(): ReactElement {
  const oceanId = useId();
  const atmosphereId = useId();
  // The Globe opens on Worldwide, so its thumbnail ignores the region.
  const selection = useVisibleAtomValue(worldwideSelectionAtom);
  const [{ projection, landPath }] = useState(traceGlobeThumbnail);
  const dotsByClass = useMemo(() => {
    const { magnitudes } = selection.catalog;
    const dots = projectQuakeSample(
      selection,
      GLOBE_SPACE,
      projection,
      GLOBE_DEPTH_EXAGGERATION.initial,
    );
    return sort(
      groups(dots, (dot) => getMagnitudeClass(decodeMagnitude(magnitudes[dot.quakeIndex]))),
      ([magnitudeClass]) => magnitudeClass,
    );
  }, [selection, projection]);
  const center = { cx: GLOBE_CENTER.x, cy: GLOBE_CENTER.y };

  return (
    <ThumbnailFrame>
      <Defs>
        <RadialGradient id={atmosphereId}>
          <Stop
            offset={1 / ATMOSPHERE_RATIO}
            stopColor={SCENE_PALETTE.atmosphere}
            stopOpacity={0.45}
          />
          <Stop offset={0.9} stopColor={SCENE_PALETTE.atmosphere} stopOpacity={0.14} />
          <Stop offset={1} stopColor={SCENE_PALETTE.atmosphere} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={oceanId} cx="38%" cy="34%" fx="38%" fy="34%" r="85%">
          <Stop offset={0} stopColor={SCENE_PALETTE.ocean} />
          <Stop offset={1} stopColor={SCENE_PALETTE.background} />
        </RadialGradient>
      </Defs>
      <Circle {...center} r={GLOBE_RADIUS * ATMOSPHERE_RATIO} fill={`url(#${atmosphereId})`} />
      <Circle {...center} r={GLOBE_RADIUS} fill={`url(#${oceanId})`} />
      <Path
        d={landPath}
        fill={SCENE_PALETTE.continent}
        stroke={SCENE_PALETTE.coastline}
        strokeOpacity={0.45}
        strokeLinejoin="round"
      />
      {dotsByClass.map(([magnitudeClass, dots]) => (
        // A round cap turns each short segment into a dot.
        <Path
          key={magnitudeClass}
          d={dots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join('')}
          stroke={MAGNITUDE_STYLES[magnitudeClass].color}
          strokeOpacity={0.9}
          strokeWidth={Math.sqrt(MAGNITUDE_STYLES[magnitudeClass].diameter)}
          strokeLinecap="round"
        />
      ))}
    </ThumbnailFrame>
  );
});
