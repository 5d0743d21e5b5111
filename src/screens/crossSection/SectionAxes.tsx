import { Fragment, type ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { SvgLabel } from '../../components/charts/SvgLabel';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { createDistanceTicks } from '../../services/charts/createDistanceTicks';
import type { SectionLayout } from '../../services/section/createSectionLayout';
import { ROCK_COLORS } from '../../styles/sectionColors';

const TICK_LENGTH = 3;
const DEPTH_LABEL_X = -6;
const DISTANCE_LABEL_OFFSET = 13;

/** The depth and distance axes. Their common unit is in the corner where they meet. */
export function SectionAxes({ layout }: { layout: SectionLayout }): ReactElement {
  const { units } = useSettings();
  const { colors } = useTheme();
  const { width, height } = layout.size;
  const depthTicks = createDistanceTicks([layout.topKm, layout.line.maxDepthKm], height, units);
  const distanceTicks = createDistanceTicks([0, layout.projection.lengthKm], width, units);
  const distanceLabelY = height + DISTANCE_LABEL_OFFSET;

  return (
    <>
      {depthTicks.map(({ position, label }) => (
        <Fragment key={label}>
          <Line
            x2={width}
            y1={position}
            y2={position}
            stroke={ROCK_COLORS.boundary}
            strokeOpacity={0.05}
          />
          <SvgLabel text={label} x={DEPTH_LABEL_X} y={position} anchor="end" />
        </Fragment>
      ))}
      {distanceTicks.map(({ position, label }) => (
        <Fragment key={label}>
          <Line
            x1={position}
            x2={position}
            y1={height}
            y2={height + TICK_LENGTH}
            stroke={colors.textTertiary}
          />
          <SvgLabel text={label} x={position} y={distanceLabelY} />
        </Fragment>
      ))}
      <SvgLabel
        text={units}
        x={DEPTH_LABEL_X - TICK_LENGTH}
        y={distanceLabelY}
        anchor="end"
        color="textSecondary"
      />
    </>
  );
}
