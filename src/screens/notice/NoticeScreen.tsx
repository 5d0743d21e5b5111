import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { NoticeArticle } from '../../components/observatory/NoticeArticle';
import { ReportView } from '../../components/observatory/ReportView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { useNewsReport, useRefreshReports } from '../../hooks/queries/useObservatoryReports';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { RADII } from '../../styles/tokens';
import type { NewsReport } from '../../types/observatory';

function ArticleSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="80%" height={36} />
      <Skeleton width="55%" height={28} />
      <Skeleton height={140} radius={RADII.card} />
      <Skeleton height={260} />
    </>
  );
}

export function NoticeScreen({ route, navigation }: ScreenProps<'Notice'>): ReactElement {
  const query = useNewsReport();
  const refreshReports = useRefreshReports();

  function renderNotice({ items }: NewsReport): ReactElement {
    const item = items.find(({ id }) => id === route.params.noticeId);
    if (item) return <NoticeArticle item={item} />;
    // The status report can name a notice that is newer than the cached news.
    if (query.isFetching) return <ArticleSkeleton />;
    const openNews = (): void =>
      navigation.popTo('Tabs', { screen: 'Volcanoes', params: { section: 'news' } });
    return (
      <StateMessage
        icon={Newspaper}
        title="Notice not available"
        message="It isn’t among the recent notices on this device."
        action={{ label: 'See recent notices', onPress: openNews }}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="HVO notice" />}>
      <ScrollContent onRefresh={refreshReports}>
        <ReportView query={query} subject="this notice" skeleton={<ArticleSkeleton />}>
          {renderNotice}
        </ReportView>
      </ScrollContent>
    </Screen>
  );
}
