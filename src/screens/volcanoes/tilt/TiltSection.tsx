import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactElement } from 'react';
import { FountainAlertRow } from '../../../components/alerts/FountainAlertRow';
import { CardSkeleton } from '../../../components/observatory/CardSkeletons';
import { ReportView } from '../../../components/observatory/ReportView';
import { Columns } from '../../../components/ui/Columns';
import { LinkRow } from '../../../components/ui/LinkRow';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SegmentedControl, type SegmentOption } from '../../../components/ui/SegmentedControl';
import { useRefreshReports, useTiltReport } from '../../../hooks/queries/useObservatoryReports';
import { useNow } from '../../../hooks/useNow';
import { extendPlotSamples, summarizeTilt } from '../../../services/observatory/summarizeTilt';
import type { TiltPlotId, TiltReport, TiltSample } from '../../../types/observatory';
import { RecoveryCard } from './RecoveryCard';
import { TiltChartCard } from './TiltChartCard';
import { TiltImageCard } from './TiltImageCard';

const RANGE_OPTIONS: SegmentOption<TiltPlotId>[] = [
  { value: 'week', label: '7 d' },
  { value: 'month', label: '30 d' },
];

/** Returns no samples if the plot is missing or rejected. */
function useChartSamples(
  { plots }: TiltReport,
  plotId: TiltPlotId,
  recentSamples?: TiltSample[],
): TiltSample[] {
  return useMemo(() => {
    const plot = plots.find(({ id, isRejected }) => id === plotId && !isRejected);
    return plot && recentSamples ? extendPlotSamples(plot, recentSamples) : [];
  }, [plots, plotId, recentSamples]);
}

function TiltContent({ report }: { report: TiltReport }): ReactElement {
  const [plotId, setPlotId] = useState<TiltPlotId>('month');
  const summary = summarizeTilt(report, useNow());
  const samples = useChartSamples(report, plotId, summary?.samples);
  const monthSamples = useChartSamples(report, 'month', summary?.samples);
  const plot = report.plots.find(({ id }) => id === plotId);
  const rangeControl = (
    <SegmentedControl
      label="Tilt range"
      options={RANGE_OPTIONS}
      value={plotId}
      onChange={setPlotId}
    />
  );
  return (
    <>
      {summary && samples.length > 0 ? (
        <TiltChartCard summary={summary} samples={samples} rangeControl={rangeControl} />
      ) : (
        <TiltImageCard plot={plot} rangeControl={rangeControl} />
      )}
      <Columns
        first={<RecoveryCard samples={monthSamples.length > 0 ? monthSamples : samples} />}
        second={
          <ListGroup>
            <FountainAlertRow />
            {plot && (
              <LinkRow
                icon={ChartLine}
                title="View the original plot"
                subtitle="Values are read from the USGS plot. Its zero is arbitrary, so only changes matter."
                url={plot.originalUrl}
              />
            )}
          </ListGroup>
        }
      />
    </>
  );
}

export function TiltSection(): ReactElement {
  const query = useTiltReport();
  const refreshReports = useRefreshReports();
  const skeleton = [280, 40].map((height) => <CardSkeleton key={height} contentHeight={height} />);
  return (
    <ScrollContent isFullWidth onRefresh={refreshReports}>
      <ReportView query={query} subject="summit tilt" skeleton={skeleton}>
        {(report) => <TiltContent report={report} />}
      </ReportView>
    </ScrollContent>
  );
}
