import { useCallback, type ReactElement } from 'react';
import { StatisticsRow } from '../../components/quakes/StatisticsRow';
import { Card } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { timeWindowAtom } from '../../hooks/atoms/selectionAtoms';
import { useChartHeight } from '../../hooks/useChartHeight';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { computeTrends } from '../../services/charts/computeTrends';
import { RADII } from '../../styles/tokens';
import { DepthChart } from './DepthChart';
import { MagnitudeChart } from './MagnitudeChart';
import { RateChart } from './RateChart';
import { VolcanoCountsChart } from './VolcanoCountsChart';

/** The height of a chart card's padding, titles and legend. */
const CARD_EXTRA_HEIGHT = 114;

export function TrendsView(): ReactElement {
  const { selection, state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  const timeWindow = useVisibleAtomValue(timeWindowAtom);
  const chartHeight = useChartHeight();
  const trends = useSlicedResult(
    useCallback(() => computeTrends(selection, timeWindow), [selection, timeWindow]),
  );

  if (selectionMessage) {
    return (
      <ScrollContent>
        <StateMessage {...selectionMessage} />
      </ScrollContent>
    );
  }
  const skeleton = <Skeleton height={chartHeight + CARD_EXTRA_HEIGHT} radius={RADII.card} />;
  return (
    <ScrollContent isFullWidth>
      <Card isPadded={false}>
        <StatisticsRow />
      </Card>
      {state === 'loading' || trends === null ? (
        <Columns first={skeleton} second={skeleton} />
      ) : (
        <>
          <Columns
            first={<RateChart trends={trends} />}
            second={<DepthChart selection={selection} trends={trends} />}
          />
          <Columns
            first={<MagnitudeChart bins={trends.magnitudeBins} />}
            second={<VolcanoCountsChart areaCounts={trends.areaCounts} />}
          />
        </>
      )}
    </ScrollContent>
  );
}
