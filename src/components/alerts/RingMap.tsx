import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Circle, G } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { BoundingBox, Coordinates } from '../../types/geometry';
import { ReliefMap } from '../map/ReliefMap';

const MAP_HEIGHT_RATIO = 0.23;
const CENTER_RADIUS = 5;

interface RingMapProps {
  bbox: BoundingBox;
  center: Coordinates;
  /** In ascending order. Each ring is fainter than the one inside it. */
  radiiKm: number[];
  summary: string;
}

/** The relief map with concentric rings. */
export function RingMap({ center, radiiKm, ...mapProps }: RingMapProps): ReactElement {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  return (
    <ReliefMap {...mapProps} style={{ height }}>
      {(projection) => {
        const { x, y } = projection.projectCoordinates(center);
        return (
          <G fill={colors.data} stroke={colors.data}>
            {radiiKm.map((radiusKm, ringIndex) => (
              <Circle
                key={ringIndex}
                cx={x}
                cy={y}
                r={radiusKm * projection.dpPerKm}
                fillOpacity={0.1}
                strokeOpacity={0.9 / (ringIndex + 1)}
                strokeWidth={1.5}
              />
            ))}
            <Circle cx={x} cy={y} r={CENTER_RADIUS} />
          </G>
        );
      }}
    </ReliefMap>
  );
}
