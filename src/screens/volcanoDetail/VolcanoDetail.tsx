import type { ReactElement } from 'react';
import { CameraGrid } from '../../components/observatory/CameraGrid';
import { CardSkeleton } from '../../components/observatory/CardSkeletons';
import { LevelExplanations } from '../../components/observatory/LevelExplanations';
import { NoticeRow } from '../../components/observatory/NoticeRow';
import { ReportView } from '../../components/observatory/ReportView';
import { StatusSummary } from '../../components/observatory/StatusSummary';
import { Card } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { ListGroup } from '../../components/ui/ListGroup';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useRefreshFeeds } from '../../hooks/queries/useFeedPolling';
import {
  useCameraReport,
  useRefreshReports,
  useStatusReport,
} from '../../hooks/queries/useObservatoryReports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVolcanoQuakes } from '../../hooks/useVolcanoQuakes';
import type { StatusReport } from '../../types/observatory';
import type { VolcanoId } from '../../types/volcano';
import { RecentQuakeList, RecentQuakeMap } from './RecentQuakes';
import { VolcanoProfile } from './VolcanoProfile';

const MAX_CAMERA_COUNT = 4;

function CurrentStatus({
  report,
  volcanoId,
}: {
  report: StatusReport;
  volcanoId: VolcanoId;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const status = report.volcanoes.find(({ volcano }) => volcano === volcanoId);
  if (!status) return null;
  const { alertLevel, colorCode, latestNotice } = status;
  return (
    <>
      <Card isPadded={false}>
        <StatusSummary status={status} notices={report.notices} title="Status" />
      </Card>
      {alertLevel && colorCode && (
        <LevelExplanations alertLevels={[alertLevel]} colorCodes={[colorCode]} />
      )}
      {latestNotice && (
        <ListGroup>
          <NoticeRow
            notice={latestNotice}
            byline="Latest notice"
            onPress={() => navigation.navigate('Notice', { noticeId: latestNotice.id })}
          />
        </ListGroup>
      )}
    </>
  );
}

function VolcanoCameras({ volcanoId }: { volcanoId: VolcanoId }): ReactElement | null {
  const navigation = useAppNavigation();
  const cameras =
    useCameraReport().data?.cameras.filter(({ volcano }) => volcano === volcanoId) ?? [];
  if (cameras.length === 0) return null;
  const openCams = (): void =>
    navigation.popTo('Tabs', { screen: 'Volcanoes', params: { section: 'cams' } });
  return (
    <>
      <SectionHeader title="Cams" action={{ label: 'All cams', onPress: openCams }} />
      <CameraGrid cameras={cameras.slice(0, MAX_CAMERA_COUNT)} />
    </>
  );
}

export function VolcanoDetail({ volcanoId }: { volcanoId: VolcanoId }): ReactElement {
  const query = useStatusReport();
  const quakes = useVolcanoQuakes(volcanoId);
  const refreshReports = useRefreshReports();
  const refreshFeeds = useRefreshFeeds();
  return (
    <ScrollContent isFullWidth onRefresh={() => Promise.all([refreshReports(), refreshFeeds()])}>
      <Columns
        first={
          <>
            <RecentQuakeMap volcanoId={volcanoId} quakes={quakes} />
            <ReportView
              query={query}
              subject="volcano status"
              skeleton={<CardSkeleton contentHeight={147} />}
            >
              {(report) => <CurrentStatus report={report} volcanoId={volcanoId} />}
            </ReportView>
          </>
        }
        second={
          <>
            <VolcanoCameras volcanoId={volcanoId} />
            <RecentQuakeList quakes={quakes} />
            <VolcanoProfile volcanoId={volcanoId} />
          </>
        }
      />
    </ScrollContent>
  );
}
