import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../styles/tokens';

const SIDE_BY_SIDE_MIN_WIDTH = 560;
/** The height that the offer needs for its full-size plan rows. */
const FULL_OFFER_HEIGHT = 520;
/** The offer is compact if it would leave less than this to the picture above it. */
const PICTURE_HEIGHT = 160;
/** The offer scrolls if it would leave less than this. */
const MIN_PICTURE_HEIGHT = 56;

interface OfferLayoutProps {
  /** The picture. It fills the layout when `renderOffer` is null. */
  children: ReactNode;
  renderOffer: ((isCompact: boolean) => ReactNode) | null;
  /** The height at the top that the panel keeps clear. */
  topInset?: number;
}

/** Puts a panel below a picture, or beside it when the available space is wide. */
export function OfferLayout({
  children,
  renderOffer,
  topInset = 0,
}: OfferLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH && width > height;
  const safeHeight = height - topInset - insets.bottom;
  const isCompact = safeHeight - (isSideBySide ? 0 : PICTURE_HEIGHT) < FULL_OFFER_HEIGHT;
  const panelStyle = isSideBySide
    ? [
        styles.sidePanel,
        { marginTop: topInset, marginBottom: insets.bottom, maxHeight: safeHeight - SPACING.md },
      ]
    : [
        styles.bottomPanel,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
          maxHeight: height - topInset - MIN_PICTURE_HEIGHT,
        },
      ];

  return (
    <View onLayout={handleLayout} style={[styles.container, isSideBySide && styles.row]}>
      <View style={styles.picture}>{children}</View>
      {renderOffer && size && (
        <View style={[styles.panel, panelStyle, { backgroundColor: colors.surface }]}>
          {renderOffer(isCompact)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  picture: { flex: 1, overflow: 'hidden' },
  panel: { overflow: 'hidden', boxShadow: '0 0 16px rgba(0, 0, 0, 0.12)' },
  bottomPanel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  sidePanel: {
    alignSelf: 'center',
    width: '52%',
    maxWidth: 390,
    marginHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.sheet,
  },
});
