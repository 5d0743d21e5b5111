import { bisector } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';
import { CHART_MARGINS, ChartFrame } from '../../../components/charts/ChartFrame';
import { useIsLargeScreen } from '../../../hooks/useIsLargeScreen';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTheme } from '../../../hooks/useTheme';
import { formatHst } from '../../../services/formatting/formatTime';
import { findAnnotatedTrends, type TiltTrend } from '../../../services/observatory/findTiltTrends';
import {
  layOutTiltChart,
  type TiltChartLayout,
} from '../../../services/observatory/layOutTiltChart';
import type { TiltSample } from '../../../types/observatory';
import { formatTrend, TiltPlotLayers } from './TiltPlotLayers';

/** A drag is a scroll until it has moved this far horizontally, in dp. */
const DRAG_THRESHOLD = 6;

const timeBisector = bisector((sample: TiltSample) => sample.time);

function describeChart(trends: TiltTrend[]): string {
  const sentences = trends.map(
    (trend) =>
      `${formatTrend(trend)} from ${formatHst(trend.from.time, 'MMMM D')} to ${formatHst(trend.to.time, 'MMMM D')}.`,
  );
  return `Chart of summit tilt in microradians. ${sentences.join(' ') || 'Little change.'}`;
}

function Crosshair({
  sample,
  layout,
}: {
  sample: TiltSample;
  layout: TiltChartLayout;
}): ReactElement {
  const { colors } = useTheme();
  const x = layout.getX(sample.time);
  const dotProps = { cx: x, stroke: colors.surface, strokeWidth: 2 };
  return (
    <>
      <Line x1={x} x2={x} y2={layout.size.height} stroke={colors.textSecondary} />
      <Circle
        {...dotProps}
        cy={layout.getY(sample.tangentialMicrorad)}
        r={4}
        fill={colors.textTertiary}
      />
      <Circle {...dotProps} cy={layout.getY(sample.radialMicrorad)} r={6} fill={colors.accent} />
    </>
  );
}

interface TiltChartProps {
  samples: TiltSample[];
  touchedSample: TiltSample | null;
  onTouchSample: (sample: TiltSample | null) => void;
}

export function TiltChart({ samples, touchedSample, onTouchSample }: TiltChartProps): ReactElement {
  const height = useIsLargeScreen() ? 380 : 240;
  const [size, handleLayout] = useLayoutSize();
  const { top, right, bottom, left } = CHART_MARGINS;
  const plotWidth = Math.max(1, (size?.width ?? 0) - left - right);
  const plotHeight = height - top - bottom;
  const trends = useMemo(() => findAnnotatedTrends(samples), [samples]);
  const layout = useMemo(
    () => layOutTiltChart(samples, { width: plotWidth, height: plotHeight }),
    [samples, plotWidth, plotHeight],
  );

  function selectSample({ x }: { x: number }): void {
    onTouchSample(samples[timeBisector.center(samples, layout.getX.invert(x - left))]);
  }
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(selectSample)
    .onUpdate(selectSample)
    .onFinalize(() => onTouchSample(null));

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={handleLayout}>
        <ChartFrame height={height} summary={describeChart(trends)}>
          {() => (
            <>
              <TiltPlotLayers layout={layout} trends={trends} />
              {touchedSample && <Crosshair sample={touchedSample} layout={layout} />}
            </>
          )}
        </ChartFrame>
      </View>
    </GestureDetector>
  );
}
