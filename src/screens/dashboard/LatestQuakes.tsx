import type { ReactElement } from 'react';
import { QuakeRow, QuakeRowSkeleton } from '../../components/quakes/QuakeRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsTallScreen } from '../../hooks/useIsTallScreen';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';
import { getQuake } from '../../services/catalog/getQuake';
import { formatInteger } from '../../services/formatting/formatNumber';

const DEFAULT_ROW_COUNT = 5;
const TALL_SCREEN_ROW_COUNT = 8;

export function LatestQuakes(): ReactElement | null {
  const navigation = useAppNavigation();
  const { selection, state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  const rowCount = useIsTallScreen() ? TALL_SCREEN_ROW_COUNT : DEFAULT_ROW_COUNT;
  if (state === 'error') return null;

  const { catalog, quakeIndexes } = selection;
  const latestIndexes = Array.from(quakeIndexes.subarray(-rowCount)).reverse();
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
          Array.from({ length: rowCount }, (_, rowIndex) => <QuakeRowSkeleton key={rowIndex} />)}
        {latestIndexes.map((quakeIndex) => (
          <QuakeRow key={quakeIndex} quake={getQuake(catalog, quakeIndex)} />
        ))}
      </ListGroup>
    </>
  );
}
