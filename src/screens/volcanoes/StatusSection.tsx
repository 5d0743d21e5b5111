import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AlertLevelBadge } from '../../components/observatory/AlertLevelBadge';
import { CardSkeleton, ListSkeleton } from '../../components/observatory/CardSkeletons';
import { LevelExplanations } from '../../components/observatory/LevelExplanations';
import { ReportView } from '../../components/observatory/ReportView';
import { StatusSummary } from '../../components/observatory/StatusSummary';
import { VolcanoMap } from '../../components/observatory/VolcanoMap';
import { EmergencyLinks } from '../../components/quakes/EmergencyLinks';
import { Card } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import { Touchable } from '../../components/ui/Touchable';
import { useRefreshReports, useStatusReport } from '../../hooks/queries/useObservatoryReports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsTallScreen } from '../../hooks/useIsTallScreen';
import { useVolcanoQuakes } from '../../hooks/useVolcanoQuakes';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import {
  describeActivity,
  formatAlertLevel,
  isErupting,
  selectFeaturedVolcanoes,
} from '../../services/observatory/describeVolcanoStatus';
import { VOLCANO_PROFILES } from '../../services/observatory/volcanoProfiles';
import type { NoticeSummary, StatusReport, VolcanoStatus } from '../../types/observatory';

const TYPICAL_CARD_WIDTH = 356;

function getSubtitle(status: VolcanoStatus): string {
  const { tagline, eruptionNote } = VOLCANO_PROFILES[status.volcano];
  const isQuiet = status.alertLevel === 'normal' && !isErupting(status);
  if (isQuiet && eruptionNote) return `Quiet · ${eruptionNote}`;
  return describeActivity(status) ?? tagline;
}

function getAccessibilityLabel(status: VolcanoStatus): string {
  return `${VOLCANOES[status.volcano].name}, ${formatAlertLevel(status.alertLevel)}, ${getSubtitle(status)}`;
}

function useMapAspectRatio(): number {
  return useIsTallScreen() ? 1.2 : 2.9;
}

function FeaturedVolcano({
  status,
  notices,
}: {
  status: VolcanoStatus;
  notices: NoticeSummary[];
}): ReactElement {
  const navigation = useAppNavigation();
  const volcanoId = status.volcano;
  const mapAspectRatio = useMapAspectRatio();
  const quakes = useVolcanoQuakes(volcanoId);
  return (
    <Touchable
      label={getAccessibilityLabel(status)}
      onPress={() => navigation.navigate('VolcanoDetail', { volcanoId })}
    >
      <Card isPadded={false}>
        <VolcanoMap volcanoId={volcanoId} quakes={quakes} aspectRatio={mapAspectRatio} />
        <StatusSummary status={status} notices={notices} />
      </Card>
    </Touchable>
  );
}

function VolcanoList({ volcanoes, notices }: StatusReport): ReactElement {
  const navigation = useAppNavigation();
  const featuredStatuses = selectFeaturedVolcanoes(volcanoes);
  const otherStatuses = volcanoes.filter((status) => !featuredStatuses.includes(status));
  return (
    <>
      {featuredStatuses.map((status) => (
        <FeaturedVolcano key={status.volcano} status={status} notices={notices} />
      ))}
      <ListGroup>
        {otherStatuses.map((status) => (
          <ListRow
            key={status.volcano}
            title={VOLCANOES[status.volcano].name}
            subtitle={getSubtitle(status)}
            label={getAccessibilityLabel(status)}
            trailing={
              <>
                <AlertLevelBadge alertLevel={status.alertLevel} />
                <Icon icon={ChevronRight} color="textTertiary" />
              </>
            }
            onPress={() => navigation.navigate('VolcanoDetail', { volcanoId: status.volcano })}
          />
        ))}
      </ListGroup>
    </>
  );
}

function StatusSkeleton(): ReactElement {
  const mapHeight = TYPICAL_CARD_WIDTH / useMapAspectRatio();
  return (
    <>
      <Card isPadded={false}>
        <Skeleton height={mapHeight} radius={0} />
        <CardSkeleton contentHeight={147} />
      </Card>
      <ListSkeleton rowCount={4} rowHeight={63} />
    </>
  );
}

export function StatusSection(): ReactElement {
  const query = useStatusReport();
  const refreshReports = useRefreshReports();
  return (
    <ScrollContent isFullWidth onRefresh={refreshReports}>
      <Columns
        first={
          <ReportView query={query} subject="volcano status" skeleton={<StatusSkeleton />}>
            {(report) => <VolcanoList {...report} />}
          </ReportView>
        }
        second={
          <>
            <LevelExplanations
              alertLevels={['normal', 'advisory', 'watch', 'warning', 'unassigned']}
              colorCodes={['green', 'yellow', 'orange', 'red']}
            />
            <EmergencyLinks />
          </>
        }
      />
    </ScrollContent>
  );
}
