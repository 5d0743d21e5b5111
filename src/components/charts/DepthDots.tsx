import { groups } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { traceEllipse } from '../../services/charts/traceEllipse';
import { clampNumber } from '../../services/geometry/clampNumber';
import { decodeMagnitude, getMagnitudeClass } from '../../services/quakes/magnitude';
import { getDepthColor, MAX_SCALE_DEPTH_KM } from '../../styles/depthScale';
import { MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import type { QuakeCatalog } from '../../types/catalog';
import type { PlotDot } from '../../types/chart';

/** Returns one of 16 depths, spaced by square root because the scale changes fastest near 0 km. */
function quantizeDepthKm(depthKm: number): number {
  return (Math.round(Math.sqrt(clampNumber(depthKm, 0, MAX_SCALE_DEPTH_KM)) * 2) / 2) ** 2;
}

interface DepthDotsProps {
  catalog: QuakeCatalog;
  /** Quakes of known depth. */
  dots: PlotDot[];
  /** Multiplies every radius. */
  scale?: number;
}

/** Quakes colored by depth and sized by magnitude, as one path per color. */
export const DepthDots = memo(function DepthDots({
  catalog,
  dots,
  scale = 1,
}: DepthDotsProps): ReactElement {
  const { name: themeName, colors } = useTheme();
  // Dots shrink as they become more numerous.
  const radiusRatio = clampNumber(0.62 - 0.13 * Math.log10(dots.length + 1), 0.16, 0.42);

  function traceDot(dot: PlotDot): string {
    const magnitudeClass = getMagnitudeClass(decodeMagnitude(catalog.magnitudes[dot.quakeIndex]));
    return traceEllipse(dot, MAGNITUDE_STYLES[magnitudeClass].diameter * radiusRatio * scale);
  }

  return (
    <>
      {groups(dots, (dot) => quantizeDepthKm(catalog.depthsKm[dot.quakeIndex])).map(
        ([depthKm, groupDots]) => (
          <Path
            key={depthKm}
            d={groupDots.map(traceDot).join('')}
            fill={getDepthColor(depthKm)}
            fillOpacity={0.88}
            // The pale shallow colors need an outline on a white card.
            stroke={themeName === 'light' ? colors.markerOutline : 'none'}
            strokeOpacity={0.35}
            strokeWidth={0.5}
          />
        ),
      )}
    </>
  );
});
