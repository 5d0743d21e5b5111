import { maxIndex, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { ChartCard } from '../../components/charts/ChartCard';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { MagnitudeLegend } from '../../components/charts/MagnitudeLegend';
import { StackedBars } from '../../components/charts/StackedBars';
import type { Trends } from '../../services/charts/computeTrends';
import { createTimeTicks } from '../../services/charts/createTimeTicks';
import { formatCount } from '../../services/formatting/formatNumber';
import { formatHst } from '../../services/formatting/formatTime';

export function RateChart({ trends }: { trends: Trends }): ReactElement {
  const { interval, bins, axisWindow } = trends;
  const peakBin = bins[maxIndex(bins, (bin) => sum(bin.classCounts))];
  const title = `Earthquakes per ${interval.name}`;
  const subtitle = `Busiest ${formatHst(peakBin.start, interval.template)}`;
  const summary = `${title}. ${subtitle}, with ${formatCount(sum(peakBin.classCounts), 'quake')}.`;

  return (
    <ChartCard title={title} subtitle={subtitle}>
      <ChartFrame summary={summary}>
        {(plotSize) => {
          const scaleTime = scaleLinear([axisWindow.start, axisWindow.end], [0, plotSize.width]);
          const bars = bins.map(({ start, end, classCounts }) => ({
            left: scaleTime(start),
            right: scaleTime(end),
            classCounts,
          }));
          const xTicks = createTimeTicks(axisWindow, plotSize.width);
          return <StackedBars plotSize={plotSize} bars={bars} xTicks={xTicks} />;
        }}
      </ChartFrame>
      <MagnitudeLegend />
    </ChartCard>
  );
}
