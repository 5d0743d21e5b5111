import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeScreen } from '../../hooks/useIsLargeScreen';
import { ExploreMenu } from './ExploreMenu';
import { HideableView } from './HideableView';
import { PaneWorkspace } from './PaneWorkspace';

export function ExploreScreen(): ReactElement {
  const isLargeScreen = useIsLargeScreen();
  // Panes stay mounted in a window that shrinks, so that they keep their cameras and scroll offsets.
  const [hasShownPanes, setHasShownPanes] = useState(isLargeScreen);
  if (isLargeScreen && !hasShownPanes) setHasShownPanes(true);

  return (
    <>
      {hasShownPanes && (
        <HideableView isHidden={!isLargeScreen} style={styles.fill}>
          <PaneWorkspace />
        </HideableView>
      )}
      {!isLargeScreen && <ExploreMenu />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
