import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExportButton } from '../../components/quakes/ExportButton';
import { FilterPills } from '../../components/quakes/FilterPills';
import { QuakeSearchField } from '../../components/quakes/QuakeSearchField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { formatCount } from '../../services/formatting/formatNumber';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/tokens';
import { QuakeListView } from './QuakeListView';

export function QuakeListScreen(): ReactElement {
  const { selection, state } = useQuakeSelection();
  const title =
    state === 'ready' ? formatCount(selection.quakeIndexes.length, 'earthquake') : 'Earthquakes';
  return (
    <Screen
      header={
        <>
          <ScreenHeader title={title} action={<ExportButton />} />
          <View style={styles.filters}>
            <FilterPills hasSearchField />
            <QuakeSearchField />
          </View>
        </>
      }
    >
      <QuakeListView />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns with the list's column, whose width includes the screen margins.
  filters: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.lg,
    gap: SPACING.xs,
  },
});
