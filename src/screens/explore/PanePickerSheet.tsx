import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { RadioMark } from '../../components/ui/RadioMark';
import { Sheet } from '../../components/ui/Sheet';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import { usePaneLayout, useSavePaneLayout } from '../../hooks/usePaneLayout';
import { assignPaneView, PANE_VIEW_IDS } from '../../services/panes/paneLayout';
import type { PaneViewId } from '../../types/panes';
import { EXPLORE_VIEWS } from './exploreViews';

export function PanePickerSheet({ route, navigation }: ScreenProps<'PanePicker'>): ReactElement {
  const paneId = route.params.paneId === 'second' ? 'second' : 'first';
  const isUnlocked = useIsUnlocked();
  const { viewIds } = usePaneLayout();
  const selectedViewId = viewIds[paneId];
  const saveLayout = useSavePaneLayout();

  function selectView(viewId: PaneViewId): void {
    void saveLayout({ viewIds: assignPaneView(viewIds, paneId, viewId) });
    navigation.goBack();
  }

  return (
    <Sheet title="Show in this pane" closeLabel="Cancel">
      <ListGroup>
        {PANE_VIEW_IDS.map((viewId) => {
          const { isPaid, ...rowProps } = EXPLORE_VIEWS[viewId];
          const isLocked = isPaid && !isUnlocked;
          return (
            <ListRow
              key={viewId}
              {...rowProps}
              label={`${rowProps.title}${isLocked ? ', locked' : ''}`}
              role="radio"
              aria-checked={viewId === selectedViewId}
              trailing={
                <>
                  {isLocked && <Icon icon={Lock} color="textTertiary" size="sm" />}
                  <RadioMark isSelected={viewId === selectedViewId} />
                </>
              }
              onPress={() => selectView(viewId)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
