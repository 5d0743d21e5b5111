import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListSkeleton } from '../../components/observatory/CardSkeletons';
import { NoticeArticle } from '../../components/observatory/NoticeArticle';
import { NoticeRow } from '../../components/observatory/NoticeRow';
import { ReportView } from '../../components/observatory/ReportView';
import { ListGroup } from '../../components/ui/ListGroup';
import { Pill } from '../../components/ui/Pill';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useNewsReport, useRefreshReports } from '../../hooks/queries/useObservatoryReports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeScreen } from '../../hooks/useIsLargeScreen';
import { VOLCANO_IDS, VOLCANOES } from '../../services/geometry/volcanoes';
import { SPACING } from '../../styles/tokens';
import type { VolcanoId } from '../../types/volcano';

interface VolcanoPillsProps {
  /** Null selects every volcano. */
  value: VolcanoId | null;
  onChange: (value: VolcanoId | null) => void;
}

function VolcanoPills({ value, onChange }: VolcanoPillsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Volcano">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        {[null, ...VOLCANO_IDS].map((volcanoId) => (
          <Pill
            key={volcanoId}
            text={volcanoId ? VOLCANOES[volcanoId].name : 'All'}
            isSelected={volcanoId === value}
            onPress={() => onChange(volcanoId)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** A phone opens a notice on its own screen; a tablet shows it beside the list. */
export function NewsSection(): ReactElement {
  const navigation = useAppNavigation();
  const isLargeScreen = useIsLargeScreen();
  const query = useNewsReport();
  const refreshReports = useRefreshReports();
  const [volcanoId, setVolcanoId] = useState<VolcanoId | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const items = (query.data?.items ?? []).filter(
    ({ volcano }) => !volcanoId || volcano === volcanoId,
  );
  const openItem = isLargeScreen
    ? (items.find(({ id }) => id === selectedId) ?? items.at(0))
    : undefined;

  function openNotice(noticeId: string): void {
    if (isLargeScreen) setSelectedId(noticeId);
    else navigation.navigate('Notice', { noticeId });
  }

  const list = (
    <ListGroup>
      {items.map((item) => (
        <NoticeRow
          key={item.id}
          notice={item}
          isSelected={openItem && item === openItem}
          onPress={() => openNotice(item.id)}
        />
      ))}
    </ListGroup>
  );
  const emptyMessage = (
    <StateMessage
      icon={Newspaper}
      title="No recent notices"
      message={`HVO has published nothing lately about ${volcanoId ? VOLCANOES[volcanoId].name : 'these volcanoes'}.`}
      action={
        volcanoId ? { label: 'Show all volcanoes', onPress: () => setVolcanoId(null) } : undefined
      }
    />
  );
  return (
    <>
      <VolcanoPills value={volcanoId} onChange={setVolcanoId} />
      <View style={styles.panes}>
        <View style={styles.listPane}>
          <ScrollContent onRefresh={refreshReports}>
            <ReportView
              query={query}
              subject="the news"
              skeleton={<ListSkeleton rowCount={6} rowHeight={101} />}
            >
              {() => (items.length > 0 ? list : emptyMessage)}
            </ReportView>
          </ScrollContent>
        </View>
        {openItem && (
          <View key={openItem.id} style={styles.articlePane}>
            <ScrollContent>
              <NoticeArticle item={openItem} />
            </ScrollContent>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 4 },
  articlePane: { flex: 5 },
});
