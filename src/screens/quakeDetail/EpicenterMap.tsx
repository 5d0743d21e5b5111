import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Circle, Line } from 'react-native-svg';
import { SvgLabel } from '../../components/charts/SvgLabel';
import { ReliefMap } from '../../components/map/ReliefMap';
import { VolcanoLabels } from '../../components/map/VolcanoLabels';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { formatPlace } from '../../services/formatting/formatQuake';
import { getEpicenterViewport } from '../../services/geometry/getEpicenterViewport';
import { isInRegion } from '../../services/geometry/regions';
import { getMagnitudeClass } from '../../services/quakes/magnitude';
import { MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import type { Point } from '../../types/geometry';
import type { Quake } from '../../types/quake';

const HEIGHT_RATIO = 0.3;
const MIN_HEIGHT = 200;

function HomeLine({ home, epicenter }: { home: Point; epicenter: Point }): ReactElement {
  const { colors } = useTheme();
  const isEastOfEpicenter = home.x >= epicenter.x;
  return (
    <>
      <Line
        x1={home.x}
        y1={home.y}
        x2={epicenter.x}
        y2={epicenter.y}
        stroke={colors.text}
        strokeOpacity={0.7}
        strokeDasharray="3 4"
      />
      <Circle cx={home.x} cy={home.y} r={6} fill={colors.accent} stroke={colors.background} />
      <SvgLabel
        text="Home"
        x={home.x + (isEastOfEpicenter ? 11 : -11)}
        y={home.y}
        anchor={isEastOfEpicenter ? 'start' : 'end'}
        isEmphasized
      />
    </>
  );
}

export function EpicenterMap({ quake }: { quake: Quake }): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { homePoint, units } = useSettings();
  const { color } = MAGNITUDE_STYLES[getMagnitudeClass(quake.mag)];
  const isHomeNearby = homePoint && isInRegion(homePoint, 'hawaii') && isInRegion(quake, 'hawaii');
  const displayedHome = isHomeNearby ? homePoint : null;

  return (
    <ReliefMap
      bbox={getEpicenterViewport(quake, displayedHome)}
      summary={`Map of the epicenter: ${formatPlace(quake, units)}`}
      style={{ height: Math.max(MIN_HEIGHT, height * HEIGHT_RATIO) + insets.top }}
    >
      {(projection) => {
        const { x, y } = projection.projectCoordinates(quake);
        return (
          <>
            {displayedHome ? (
              <HomeLine home={projection.projectCoordinates(displayedHome)} epicenter={{ x, y }} />
            ) : (
              <VolcanoLabels projection={projection} />
            )}
            <Circle cx={x} cy={y} r={34} fill={color} opacity={0.16} />
            <Circle cx={x} cy={y} r={21} fill={color} opacity={0.28} />
            <Circle
              cx={x}
              cy={y}
              r={10}
              fill={color}
              stroke={colors.markerOutline}
              strokeWidth={0.6}
            />
          </>
        );
      }}
    </ReliefMap>
  );
}
