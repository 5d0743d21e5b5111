import { max, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import type { AxisTick } from '../../types/chart';
import type { Size } from '../../types/geometry';
import { ChartAxes } from './ChartAxes';

/** Keeps a single quake visible beside thousands. */
const MIN_BAR_HEIGHT = 1.5;

interface Bar {
  left: number;
  right: number;
  /** Indexed by magnitude class. */
  classCounts: number[];
}

interface StackedBarsProps {
  plotSize: Size;
  bars: Bar[];
  xTicks: AxisTick[];
}

/** Quake counts stacked by magnitude class, with axes. Draws one path per class. */
export function StackedBars({ plotSize, bars, xTicks }: StackedBarsProps): ReactElement {
  const { colors } = useTheme();
  const maxCount = max(bars, (bar) => sum(bar.classCounts)) || 1;
  const scaleCount = scaleLinear([0, maxCount], [plotSize.height, 0]).nice(4);
  const yTicks = scaleCount
    .ticks(4)
    .filter(Number.isInteger)
    .map((count) => ({
      position: scaleCount(count),
      label: count < 1000 ? String(count) : `${count / 1000}k`,
    }));

  function traceSegment({ left, right, classCounts }: Bar, magnitudeClass: number): string {
    if (classCounts[magnitudeClass] === 0) return '';
    const gap = Math.min(1.5, (right - left) / 8);
    const baseCount = sum(classCounts.slice(0, magnitudeClass));
    const bottom = scaleCount(baseCount);
    const top = Math.min(
      scaleCount(baseCount + classCounts[magnitudeClass]),
      plotSize.height - MIN_BAR_HEIGHT,
    );
    return `M${left + gap} ${bottom}V${top}H${right - gap}V${bottom}Z`;
  }

  return (
    <>
      <ChartAxes plotSize={plotSize} xTicks={xTicks} yTicks={yTicks} />
      {MAGNITUDE_STYLES.map(({ color }, magnitudeClass) => (
        <Path
          key={magnitudeClass}
          d={bars.map((bar) => traceSegment(bar, magnitudeClass)).join('')}
          fill={color}
          // The palest class needs an outline on a light card.
          stroke={colors.markerOutline}
          strokeOpacity={0.5}
          strokeWidth={0.5}
        />
      ))}
    </>
  );
}
