import type { ReactElement } from 'react';
import { ExportButton } from '../../components/quakes/ExportButton';
import { FilterPills } from '../../components/quakes/FilterPills';
import { QuakeSearchField } from '../../components/quakes/QuakeSearchField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { formatCount } from '../../services/formatting/formatNumber';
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
          <FilterPills hasSearchField />
          <QuakeSearchField />
        </>
      }
    >
      <QuakeListView />
    </Screen>
  );
}
