import { maxIndex, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { ChartCard } from '../../components/charts/ChartCard';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { MagnitudeLegend } from '../../components/charts/MagnitudeLegend';
import { StackedBars } from '../../components/charts/StackedBars';
import { MAGNITUDE_BIN_WIDTH, type MagnitudeBin } from '../../services/charts/binByMagnitude';
import { formatMagnitude } from '../../services/formatting/formatQuake';
import { createClassCounts, getMagnitudeClass } from '../../services/quakes/magnitude';

export function MagnitudeChart({ bins }: { bins: MagnitudeBin[] }): ReactElement | null {
  if (bins.length === 0) return null;

  const axisMin = Math.floor(bins[0].minMag);
  const axisMax = Math.floor(bins[bins.length - 1].minMag) + 1;
  const modeMin = bins[maxIndex(bins, (bin) => bin.count)].minMag;
  const modeMax = modeMin + MAGNITUDE_BIN_WIDTH - 0.1;
  const subtitle = `Most common: magnitude ${formatMagnitude(modeMin)} to ${formatMagnitude(modeMax)}`;

  return (
    <ChartCard title="Earthquakes by magnitude" subtitle={subtitle}>
      <ChartFrame summary={`Earthquakes by magnitude. ${subtitle}.`}>
        {(plotSize) => {
          const scaleMagnitude = scaleLinear([axisMin, axisMax], [0, plotSize.width]);
          const bars = bins.map(({ minMag, count }) => {
            const classCounts = createClassCounts();
            classCounts[getMagnitudeClass(minMag)] = count;
            const right = scaleMagnitude(minMag + MAGNITUDE_BIN_WIDTH);
            return { left: scaleMagnitude(minMag), right, classCounts };
          });
          const xTicks = range(axisMin, axisMax).map((mag) => ({
            position: scaleMagnitude(mag),
            label: `M${mag}`,
          }));
          return <StackedBars plotSize={plotSize} bars={bars} xTicks={xTicks} />;
        }}
      </ChartFrame>
      <MagnitudeLegend />
    </ChartCard>
  );
}
