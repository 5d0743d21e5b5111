import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useChartHeight } from '../../hooks/useChartHeight';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Size } from '../../types/geometry';

/** The space for tick labels around the plot, in dp. */
export const CHART_MARGINS = { top: 8, right: 4, bottom: 22, left: 34 };

interface ChartFrameProps {
  height?: number;
  /** What the chart shows, for screen readers. */
  summary: string;
  /** Renders SVG elements; the origin is the top left corner of the plot. */
  children: (plotSize: Size) => ReactNode;
}

export function ChartFrame({
  height: fixedHeight,
  summary,
  children,
}: ChartFrameProps): ReactElement {
  const defaultHeight = useChartHeight();
  const height = fixedHeight ?? defaultHeight;
  const [size, handleLayout] = useLayoutSize();
  const { top, right, bottom, left } = CHART_MARGINS;
  const plotSize = useMemo(
    () => size && { width: Math.max(1, size.width - left - right), height: height - top - bottom },
    [size, height, top, right, bottom, left],
  );
  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout} style={{ height }}>
      {size && plotSize && (
        <Svg
          width={size.width}
          height={height}
          viewBox={`${-left} ${-top} ${size.width} ${height}`}
        >
          {children(plotSize)}
        </Svg>
      )}
    </View>
  );
}
