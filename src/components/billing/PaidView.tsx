import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCheckout } from '../../hooks/queries/useCheckout';
import { useIsInPane } from '../../hooks/useIsInPane';
import { PreviewContext } from '../../hooks/useIsPreview';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import { useShowToast } from '../../hooks/useShowToast';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../styles/applyOpacity';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { OfferLayout } from './OfferLayout';
import { PlanOffer } from './PlanOffer';

/** A light scrim turns a dark plot gray, so it is weaker. */
const SCRIM_OPACITIES = { dark: 0.2, light: 0.08 };

function PreviewOverlay({ topInset }: { topInset: number }): ReactElement {
  const { name: themeName, colors } = useTheme();
  const backgroundColor = applyOpacity(colors.background, SCRIM_OPACITIES[themeName]);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor, paddingTop: topInset }]}>
      <View style={[styles.badge, { backgroundColor: colors.surfaceRaised }]}>
        <Icon icon={Lock} size="sm" />
        <AppText preset="captionStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          Preview
        </AppText>
      </View>
    </View>
  );
}

function PreviewOffer({ isCompact }: { isCompact: boolean }): ReactElement {
  const showToast = useShowToast();
  const checkout = useCheckout(() => showToast({ message: 'Mahalo! Everything is unlocked.' }));
  return <PlanOffer checkout={checkout} isCompact={isCompact} />;
}

/** The gate of every paid view. `children` stay mounted when access starts or ends. */
export function PaidView({ children }: { children: ReactNode }): ReactElement {
  const isPreview = !useIsUnlocked();
  const insets = useSafeAreaInsets();
  // A pane's header floats over the view, whereas a screen's header is above it.
  const topInset = useIsInPane() ? insets.top : 0;
  return (
    <OfferLayout
      topInset={topInset}
      renderOffer={isPreview ? (isCompact) => <PreviewOffer isCompact={isCompact} /> : null}
    >
      <View aria-hidden={isPreview} style={[styles.view, isPreview && styles.inert]}>
        <PreviewContext value={isPreview}>{children}</PreviewContext>
      </View>
      {isPreview && <PreviewOverlay topInset={topInset} />}
    </OfferLayout>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  inert: { pointerEvents: 'none' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    marginTop: SPACING.sm,
    marginLeft: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
