import type { ReactElement } from 'react';
import { QuakeRow, QuakeRowSkeleton } from '../../components/quakes/QuakeRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';
import { getQuake } from '../../services/catalog/getQuake';
import { formatInteger } from '../../services/formatting/formatNumber';

const LATEST_QUAKE_COUNT = 5;

export function LatestQuakes(): ReactElement | null {
  const navigation = useAppNavigation();
  const { selection, state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  if (state === 'error') return null;

  const { catalog, quakeIndexes } = selection;
  const latestIndexes = Array.from(quakeIndexes.subarray(-LATEST_QUAKE_COUNT)).reverse();
  const seeAllAction = {
    label: `See all ${formatInteger(quakeIndexes.length)}`,
    onPress: () => navigation.navigate('QuakeList'),
  };
  return (
    <>
      <SectionHeader title="Latest" action={state === 'ready' ? seeAllAction : undefined} />
      <ListGroup>
        {selectionMessage && <StateMessage {...selectionMessage} />}
        {state === 'loading' &&
          Array.from({ length: LATEST_QUAKE_COUNT }, (_, rowIndex) => (
            <QuakeRowSkeleton key={rowIndex} />
          ))}
        {latestIndexes.map((quakeIndex) => (
          <QuakeRow key={quakeIndex} quake={getQuake(catalog, quakeIndex)} />
        ))}
      </ListGroup>
    </>
  );
}
