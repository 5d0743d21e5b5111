import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { ChartAxes } from '../../../components/charts/ChartAxes';
import { SvgLabel } from '../../../components/charts/SvgLabel';
import { TiltTrace } from '../../../components/observatory/TiltTrace';
import { useTheme } from '../../../hooks/useTheme';
import { createTimeTicks } from '../../../services/charts/createTimeTicks';
import type { TiltTrend } from '../../../services/observatory/findTiltTrends';
import {
  createLinePath,
  placeTrendLabels,
  VALUE_TICK_COUNT,
  type TiltChartLayout,
} from '../../../services/observatory/layOutTiltChart';
import { formatTiltChange } from '../../../services/observatory/summarizeTilt';

export const TANGENTIAL_DASH = '3 3';

/** Keeps the band of a deflation of a few hours visible on the 30-day chart, in dp. */
const BAND_PADDING = 3;

export function formatTrend({ changeMicrorad }: TiltTrend): string {
  return `${changeMicrorad < 0 ? 'Deflation' : 'Inflation'} ${formatTiltChange(changeMicrorad)}`;
}

interface TiltPlotLayersProps {
  layout: TiltChartLayout;
  trends: TiltTrend[];
}

/** The parts of the chart that do not change while a finger moves over it. */
export const TiltPlotLayers = memo(function TiltPlotLayers({
  layout,
  trends,
}: TiltPlotLayersProps): ReactElement {
  const { colors } = useTheme();
  const { size, getX, getY } = layout;
  const [start, end] = getX.domain();
  const formatTick = getY.tickFormat(VALUE_TICK_COUNT);
  const yTicks = getY
    .ticks(VALUE_TICK_COUNT)
    .map((value) => ({ position: getY(value), label: formatTick(value) }));
  const labelCenters = placeTrendLabels(trends, layout);
  return (
    <>
      <ChartAxes
        plotSize={size}
        xTicks={createTimeTicks({ start, end }, size.width)}
        yTicks={yTicks}
      />
      {trends
        .filter(({ changeMicrorad }) => changeMicrorad < 0)
        .map(({ from, to }) => (
          <Rect
            key={from.time}
            x={getX(from.time) - BAND_PADDING}
            width={getX(to.time) - getX(from.time) + 2 * BAND_PADDING}
            height={size.height}
            fill={colors.danger}
            opacity={0.16}
          />
        ))}
      <Path
        d={createLinePath(layout.tangentialPoints)}
        fill="none"
        stroke={colors.textTertiary}
        strokeDasharray={TANGENTIAL_DASH}
      />
      <TiltTrace points={layout.radialPoints} baselineY={size.height} />
      {trends.map((trend, index) => (
        <SvgLabel
          key={trend.from.time}
          {...labelCenters[index]}
          text={formatTrend(trend)}
          color={trend.changeMicrorad < 0 ? 'danger' : 'accent'}
          isEmphasized
        />
      ))}
    </>
  );
});
