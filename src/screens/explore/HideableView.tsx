import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ScreenVisibilityContext } from '../../hooks/useVisibleAtomValue';

interface HideableViewProps {
  isHidden: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** While hidden, `children` keep their state but do no work, like those of a covered screen. */
export function HideableView({ isHidden, style, children }: HideableViewProps): ReactElement {
  const isScreenVisible = useContext(ScreenVisibilityContext);
  return (
    <View collapsable={false} aria-hidden={isHidden} style={isHidden ? styles.hidden : style}>
      <ScreenVisibilityContext value={isScreenVisible && !isHidden}>
        {children}
      </ScreenVisibilityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would destroy the native views, and with them the map's camera.
  hidden: {
    position: 'absolute',
    right: '200%',
    width: '100%',
    height: '100%',
    opacity: 0,
  },
});
