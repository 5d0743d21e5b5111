import { useCallback, type ReactElement } from 'react';
import { ChartAxes } from '../../components/charts/ChartAxes';
import { ChartCard } from '../../components/charts/ChartCard';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { DepthDots } from '../../components/charts/DepthDots';
import { DepthLegend } from '../../components/charts/DepthLegend';
import { AppText } from '../../components/ui/AppText';
import { useSettings } from '../../hooks/useSettings';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import type { Trends } from '../../services/charts/computeTrends';
import { createDistanceTicks } from '../../services/charts/createDistanceTicks';
import { createTimeTicks } from '../../services/charts/createTimeTicks';
import { plotDepthOverTime } from '../../services/charts/plotDepthOverTime';
import { formatDistance } from '../../services/formatting/formatDistance';
import { formatCount } from '../../services/formatting/formatNumber';
import type { QuakeSelection } from '../../types/catalog';
import type { Size } from '../../types/geometry';

interface DepthChartProps {
  selection: QuakeSelection;
  trends: Trends;
}

function DepthPlot({
  selection,
  trends: { axisWindow: timeWindow, depthExtent: extent },
  plotSize,
}: DepthChartProps & { plotSize: Size }): ReactElement {
  const { units } = useSettings();
  const dots = useSlicedResult(
    useCallback(
      () => plotDepthOverTime(selection, { timeWindow, extent, plotSize }),
      [selection, timeWindow, extent, plotSize],
    ),
  );
  return (
    <>
      <ChartAxes
        plotSize={plotSize}
        xTicks={createTimeTicks(timeWindow, plotSize.width)}
        yTicks={createDistanceTicks([extent.topKm, extent.bottomKm], plotSize.height, units)}
      />
      {dots && <DepthDots catalog={selection.catalog} dots={dots} />}
    </>
  );
}

export function DepthChart({ selection, trends }: DepthChartProps): ReactElement {
  const { units } = useSettings();
  const { bottomKm, unknownCount } = trends.depthExtent;
  const plottedText = formatCount(selection.quakeIndexes.length - unknownCount, 'quake');
  return (
    <ChartCard
      title="Depth over time"
      subtitle={`${units === 'km' ? 'Kilometers' : 'Miles'} below sea level`}
    >
      <ChartFrame
        summary={`Depth over time of ${plottedText}, none deeper than ${formatDistance(bottomKm, units)}.`}
      >
        {(plotSize) => <DepthPlot selection={selection} trends={trends} plotSize={plotSize} />}
      </ChartFrame>
      <DepthLegend />
      {unknownCount > 0 && (
        <AppText preset="footnote" color="textTertiary">
          {formatCount(unknownCount, 'quake')} of unknown depth not shown.
        </AppText>
      )}
    </ChartCard>
  );
}
