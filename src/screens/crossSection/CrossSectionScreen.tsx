import type { ReactElement } from 'react';
import { ExportButton } from '../../components/quakes/ExportButton';
import { FilterPills } from '../../components/quakes/FilterPills';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { CrossSectionView } from './CrossSectionView';

export function CrossSectionScreen(): ReactElement {
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Cross-Section" action={<ExportButton />} />
          <FilterPills />
        </>
      }
    >
      <CrossSectionView />
    </Screen>
  );
}
