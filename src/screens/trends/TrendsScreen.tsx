import type { ReactElement } from 'react';
import { ExportButton } from '../../components/quakes/ExportButton';
import { FilterPills } from '../../components/quakes/FilterPills';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TrendsView } from './TrendsView';

export function TrendsScreen(): ReactElement {
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Trends" action={<ExportButton />} />
          <FilterPills />
        </>
      }
    >
      <TrendsView />
    </Screen>
  );
}
