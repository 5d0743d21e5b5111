import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { SvgLabel } from '../../components/charts/SvgLabel';
import { Card } from '../../components/ui/Card';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { ERUPTIONS } from '../../services/eruptions/eruptions';
import { plotEruptionLanes, type EruptionLane } from '../../services/eruptions/plotEruptionLanes';
import { formatCount } from '../../services/formatting/formatNumber';
import { VOLCANO_IDS, VOLCANOES } from '../../services/geometry/volcanoes';
import type { EruptionFilter } from '../../types/eruption';
import { LaneLegend } from './LaneLegend';
import { getMarkShape, LANE_HEIGHT, LaneMark } from './LaneMark';

const LABEL_WIDTH = 110;
const LANE_PITCH = LANE_HEIGHT + 8;
const AXIS_Y = (VOLCANO_IDS.length - 1) * LANE_PITCH + LANE_HEIGHT;
const CHART_HEIGHT = AXIS_Y + 22;
/** A centered year this close to the right edge would be clipped. */
const EDGE_CLEARANCE = 14;

function describeLane({ volcano, marks, note }: EruptionLane): string {
  const matchCount = marks.filter(({ isMatch }) => isMatch).length;
  return `${VOLCANOES[volcano].name}: ${note ?? formatCount(matchCount, 'eruption')}.`;
}

function Lane({ lane, width }: { lane: EruptionLane; width: number }): ReactElement {
  const { colors } = useTheme();
  const centerY = LANE_HEIGHT / 2;
  return (
    <>
      <SvgLabel
        text={VOLCANOES[lane.volcano].name}
        x={-LABEL_WIDTH}
        y={centerY}
        anchor="start"
        color="textSecondary"
      />
      <Rect width={width} height={LANE_HEIGHT} rx={3} fill={colors.surfaceRaised} />
      {lane.marks.map(({ eruption, ...mark }) => (
        <LaneMark key={eruption.id} shape={getMarkShape(eruption)} {...mark} />
      ))}
      {lane.note !== null && (
        <SvgLabel text={lane.note} x={6} y={centerY} anchor="start" color="textSecondary" />
      )}
    </>
  );
}

export function LaneChart({ filter }: { filter: EruptionFilter }): ReactElement {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const laneWidth = Math.max(0, (size?.width ?? 0) - LABEL_WIDTH);
  const { lanes, ticks } = useMemo(
    () => plotEruptionLanes(ERUPTIONS, filter, laneWidth),
    [filter, laneWidth],
  );

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`Listed eruptions over time. ${lanes.map(describeLane).join(' ')}`}
        onLayout={handleLayout}
        style={{ height: CHART_HEIGHT }}
      >
        {size && (
          <Svg
            width={size.width}
            height={CHART_HEIGHT}
            viewBox={`${-LABEL_WIDTH} 0 ${size.width} ${CHART_HEIGHT}`}
          >
            {ticks.map(({ position, label }) => (
              <G key={label}>
                <Line x1={position} x2={position} y2={AXIS_Y + 5} stroke={colors.border} />
                <SvgLabel
                  text={label}
                  x={position}
                  y={AXIS_Y + 14}
                  anchor={position > laneWidth - EDGE_CLEARANCE ? 'end' : 'middle'}
                />
              </G>
            ))}
            {lanes.map((lane, laneIndex) => (
              <G key={lane.volcano} transform={`translate(0 ${laneIndex * LANE_PITCH})`}>
                <Lane lane={lane} width={laneWidth} />
              </G>
            ))}
          </Svg>
        )}
      </View>
      <LaneLegend marks={lanes.flatMap(({ marks }) => marks)} />
    </Card>
  );
}
