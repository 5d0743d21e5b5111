import { Fragment, type ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { AxisTick } from '../../types/chart';
import type { Size } from '../../types/geometry';
import { SvgLabel } from './SvgLabel';

/** A centered label this close to the right edge would be clipped. */
const EDGE_CLEARANCE = 16;

interface ChartAxesProps {
  plotSize: Size;
  xTicks: AxisTick[];
  yTicks: AxisTick[];
}

/** Horizontal grid lines, with tick labels in the margins of a `ChartFrame`. */
export function ChartAxes({ plotSize, xTicks, yTicks }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {yTicks.map(({ position, label }) => (
        <Fragment key={position}>
          <Line x1={0} x2={plotSize.width} y1={position} y2={position} stroke={colors.border} />
          <SvgLabel text={label} x={-6} y={position} anchor="end" />
        </Fragment>
      ))}
      {xTicks
        .filter(({ position }) => position <= plotSize.width - EDGE_CLEARANCE)
        .map(({ position, label }) => (
          <SvgLabel key={position} text={label} x={position} y={plotSize.height + 13} />
        ))}
    </>
  );
}
