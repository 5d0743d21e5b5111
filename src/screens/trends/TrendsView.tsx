import { useCallback, type ReactElement } from 'react';
import { StatisticsRow } from '../../components/quakes/StatisticsRow';
import { Card } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { timeWindowAtom } from '../../hooks/atoms/selectionAtoms';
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

const CHART_SKELETON = <Skeleton height={284} radius={RADII.card} />;

export function TrendsView(): ReactElement {
  const { selection, state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  const timeWindow = useVisibleAtomValue(timeWindowAtom);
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
  return (
    <ScrollContent isFullWidth>
      <Card isPadded={false}>
        <StatisticsRow />
      </Card>
      {state === 'loading' || trends === null ? (
        <Columns first={CHART_SKELETON} second={CHART_SKELETON} />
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
