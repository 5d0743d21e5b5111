import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../styles/tokens';

const SIDE_BY_SIDE_MIN_WIDTH = 560;
/** The height that the offer needs for its full-size plan rows. */
const FULL_OFFER_HEIGHT = 520;
const MIN_PICTURE_HEIGHT = 160;

interface OfferLayoutProps {
  /** The picture. It fills the layout when `renderOffer` is null. */
  children: ReactNode;
  renderOffer: ((isCompact: boolean) => ReactNode) | null;
}

/** Puts a panel below a picture, or beside it when the available space is wide. */
export function OfferLayout({ children, renderOffer }: OfferLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH && width > height;
  const availableHeight = height - insets.bottom - (isSideBySide ? 0 : MIN_PICTURE_HEIGHT);
  const panelStyle = isSideBySide
    ? [styles.sidePanel, { marginBottom: insets.bottom }]
    : [styles.bottomPanel, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }];

  return (
    <View onLayout={handleLayout} style={[styles.container, isSideBySide && styles.row]}>
      <View style={styles.picture}>{children}</View>
      {renderOffer && size && (
        <View style={[panelStyle, { backgroundColor: colors.surface }]}>
          {renderOffer(availableHeight < FULL_OFFER_HEIGHT)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  picture: { flex: 1, overflow: 'hidden' },
  bottomPanel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '85%',
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  sidePanel: {
    alignSelf: 'center',
    width: '52%',
    maxWidth: 390,
    maxHeight: '94%',
    marginHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
});
