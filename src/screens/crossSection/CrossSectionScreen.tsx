import type { ReactElement } from 'react';
import { ExportButton } from '../../components/quakes/ExportButton';
import { FilterPills } from '../../components/quakes/FilterPills';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import { CrossSectionView } from './CrossSectionView';

export function CrossSectionScreen(): ReactElement {
  const isUnlocked = useIsUnlocked();
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Cross-Section" action={isUnlocked && <ExportButton />} />
          {isUnlocked && <FilterPills />}
        </>
      }
    >
      <CrossSectionView />
    </Screen>
  );
}
