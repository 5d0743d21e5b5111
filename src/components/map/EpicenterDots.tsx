import { memo, useMemo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { selectTopByMagnitude } from '../../services/catalog/selectTopByMagnitude';
import { clampNumber } from '../../services/geometry/clampNumber';
import type { MapProjection } from '../../services/geometry/createMapProjection';
import { decodeMagnitude, getMagnitudeClass } from '../../services/quakes/magnitude';
import { MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import type { QuakeSelection } from '../../types/catalog';

const MAX_DOT_COUNT = 300;
const MAX_WEAKEST_DIAMETER = 8;

interface EpicenterDotsProps {
  projection: MapProjection;
  selection: QuakeSelection;
}

/** The strongest quakes of `selection` on a `ReliefMap`, with the strongest on top. */
export const EpicenterDots = memo(function EpicenterDots({
  projection,
  selection,
}: EpicenterDotsProps): ReactElement {
  const { colors } = useTheme();
  const { lats, lons, magnitudes } = selection.catalog;
  const quakeIndexes = useMemo(
    () => Array.from(selectTopByMagnitude(selection, MAX_DOT_COUNT)).reverse(),
    [selection],
  );
  const dotStyles = quakeIndexes.map(
    (quakeIndex) => MAGNITUDE_STYLES[getMagnitudeClass(decodeMagnitude(magnitudes[quakeIndex]))],
  );
  // Dots shrink with the map's scale, and when even the weakest would be large.
  const radiusRatio =
    clampNumber(0.38 + 0.1 * Math.log10(projection.dpPerKm), 0.17, 0.5) *
    Math.min(1, MAX_WEAKEST_DIAMETER / (dotStyles.at(0)?.diameter ?? 1));

  return (
    <>
      {quakeIndexes.map((quakeIndex, rank) => {
        const { color, diameter } = dotStyles[rank];
        const { x, y } = projection.projectCoordinates({
          lat: lats[quakeIndex],
          lon: lons[quakeIndex],
        });
        return (
          <Circle
            key={rank}
            cx={x}
            cy={y}
            r={diameter * radiusRatio}
            fill={color}
            stroke={colors.markerOutline}
            strokeOpacity={0.7}
            strokeWidth={0.5}
          />
        );
      })}
    </>
  );
});
