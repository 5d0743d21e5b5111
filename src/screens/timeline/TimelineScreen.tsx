import { useAtomValue } from 'jotai';
import { useResetAtom } from 'jotai/utils';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { PillPicker } from '../../components/ui/PillPicker';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useIsLargeScreen } from '../../hooks/useIsLargeScreen';
import { VOLCANO_IDS, VOLCANOES } from '../../services/geometry/volcanoes';
import { SPACING } from '../../styles/tokens';
import type { VolcanoId } from '../../types/volcano';
import { ActiveFilterPills } from './ActiveFilterPills';
import { EruptionList } from './EruptionList';
import { LaneChart } from './LaneChart';
import { timelineFilterAtom } from './timelineFilterAtom';
import { TimelineFilterControls } from './TimelineFilterControls';
import { TimelineSources } from './TimelineSources';

const VOLCANO_OPTIONS = [
  { value: null, label: 'All' },
  ...VOLCANO_IDS.map((id) => ({ value: id, label: VOLCANOES[id].name })),
];

export function TimelineScreen({ navigation, route }: ScreenProps<'Timeline'>): ReactElement {
  const isLargeScreen = useIsLargeScreen();
  const { type, period } = useAtomValue(timelineFilterAtom);
  const resetFilter = useResetAtom(timelineFilterAtom);
  // A link can supply any string as volcanoId.
  const volcano = VOLCANO_IDS.find((id) => id === route.params?.volcanoId) ?? null;
  const filter = useMemo(() => ({ volcano, type, period }), [volcano, type, period]);

  // The next visit starts without this one's type and period.
  useEffect(() => resetFilter, [resetFilter]);

  function selectVolcano(volcanoId: VolcanoId | null): void {
    navigation.setParams({ volcanoId: volcanoId ?? undefined });
  }

  const filterButton = (
    <IconButton
      icon={SlidersHorizontal}
      label="Filter by type and period"
      isAccented={type !== null || period !== null}
      onPress={() => navigation.navigate('TimelineFilter')}
    />
  );
  const header = (
    <>
      <ScreenHeader title="Eruption timeline" action={!isLargeScreen && filterButton} />
      <PillPicker
        label="Volcano"
        options={VOLCANO_OPTIONS}
        value={volcano}
        onChange={selectVolcano}
        style={styles.volcanoPicker}
      />
      {!isLargeScreen && <ActiveFilterPills />}
    </>
  );

  if (!isLargeScreen) {
    return (
      <Screen header={header}>
        <EruptionList
          filter={filter}
          onClearFilter={resetFilter}
          header={<LaneChart filter={filter} />}
          footer={<TimelineSources />}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View style={styles.chart}>
        <LaneChart filter={filter} />
      </View>
      <View style={styles.columns}>
        <View style={styles.listColumn}>
          <EruptionList filter={filter} onClearFilter={resetFilter} />
        </View>
        <View style={styles.filterColumn}>
          <ScrollContent isFullWidth>
            <TimelineFilterControls />
            <TimelineSources />
          </ScrollContent>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  volcanoPicker: { marginHorizontal: -SPACING.lg },
  chart: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row' },
  listColumn: { flex: 3 },
  // Both columns have the screen margin, and the gap between them needs only one.
  filterColumn: { flex: 2, marginLeft: -SPACING.lg },
});
