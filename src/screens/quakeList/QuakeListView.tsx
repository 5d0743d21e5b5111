import type { ReactElement } from 'react';
import { QuakeList } from '../../components/quakes/QuakeList';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';

export function QuakeListView(): ReactElement {
  const { selection, state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  if (selectionMessage) {
    return (
      <ScrollContent>
        <StateMessage {...selectionMessage} />
      </ScrollContent>
    );
  }
  return <QuakeList selection={state === 'loading' ? null : selection} />;
}
