import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { Columns } from '../../components/ui/Columns';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useRefreshFeeds } from '../../hooks/queries/useFeedPolling';
import { useRefreshReports } from '../../hooks/queries/useObservatoryReports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { alertRulesRecord } from '../../services/alerts/rules/alertRulesRecord';
import { savedLinesRecord } from '../../services/section/savedLinesRecord';
import { settingsRecord } from '../../services/storage/settingsRecord';
import { DashboardHeader } from './DashboardHeader';
import { LatestQuakes } from './LatestQuakes';
import { Headline } from './observatory/Headline';
import { ObservatoryTiles } from './observatory/ObservatoryTiles';
import { VolcanoBanners } from './observatory/VolcanoBanners';
import { OverviewCard } from './OverviewCard';
import { PinnedQuakes } from './PinnedQuakes';
import { SwarmBanners } from './SwarmBanners';
import { UnreadableRecordNotice } from './UnreadableRecordNotice';

export function DashboardScreen(): ReactElement {
  const navigation = useAppNavigation();
  const refreshFeeds = useRefreshFeeds();
  const refreshReports = useRefreshReports();
  return (
    <Screen>
      <ScrollContent isFullWidth onRefresh={() => Promise.all([refreshFeeds(), refreshReports()])}>
        <DashboardHeader />
        <Columns
          first={
            <>
              <VolcanoBanners />
              <PinnedQuakes />
              <UnreadableRecordNotice definition={alertRulesRecord} name="alerts" />
              <UnreadableRecordNotice definition={settingsRecord} name="settings" />
              <UnreadableRecordNotice definition={savedLinesRecord} name="cross-section lines" />
              <OverviewCard />
              <SwarmBanners />
            </>
          }
          second={
            <>
              <ObservatoryTiles />
              <ListGroup>
                <ListRow
                  icon={Vibrate}
                  title="Felt shaking?"
                  onPress={() => navigation.navigate('FeltShaking')}
                />
              </ListGroup>
              <LatestQuakes />
              <Headline />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
