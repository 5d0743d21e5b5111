import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import appIcon from '../assets/brand/icon.png';
import { THEMES } from '../src/styles/themes';
import { RADII, SPACING } from '../src/styles/tokens';
import type { AlertNotification } from '../src/types/push';
import type { FakePushGateway } from './FakePushGateway';

const DISPLAY_DURATION_MS = 10_000;

interface BannerProps {
  pushGateway: FakePushGateway;
  notification: AlertNotification;
}

function Banner({ pushGateway, notification }: BannerProps): ReactElement {
  useEffect(() => {
    const dismissBanner = (): void => pushGateway.dismissNotification(notification);
    const timer = setTimeout(dismissBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pushGateway, notification]);

  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${notification.title}, ${notification.body}`}
      onPress={() => pushGateway.openNotification(notification)}
      style={styles.banner}
    >
      <Image source={appIcon} style={styles.icon} />
      <View style={styles.fill}>
        <Text style={styles.label}>Simulated notification</Text>
        <Text style={[styles.text, styles.title]}>{notification.title}</Text>
        <Text style={styles.text}>{notification.body}</Text>
      </View>
    </Pressable>
  );
}

interface NotificationBannersProps {
  pushGateway: FakePushGateway;
  children: ReactNode;
}

/** Draws the notifications of `pushGateway` over the app, as the system would. */
export function NotificationBanners({
  pushGateway,
  children,
}: NotificationBannersProps): ReactElement {
  const notifications = useSyncExternalStore(
    (listener) => pushGateway.onDisplayChange(listener),
    () => pushGateway.displayedNotifications,
  );
  return (
    <View style={styles.fill}>
      {children}
      <View style={styles.overlay}>
        {notifications.map((notification) => (
          <Banner
            key={notification.collapseId}
            pushGateway={pushGateway}
            notification={notification}
          />
        ))}
      </View>
    </View>
  );
}

const { colors } = THEMES.dark;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 420,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.border,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.4)',
  },
  icon: { width: 40, height: 40, borderRadius: 10 },
  label: { color: colors.warning, fontSize: 11, fontWeight: '600' },
  text: { color: colors.text, fontSize: 14, lineHeight: 19 },
  title: { fontWeight: '700' },
});
