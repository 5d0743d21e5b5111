import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertEvent } from '../../types/alertEvent';
import type { AlertNotification, PushGateway } from '../../types/push';
import {
  ALERT_CHANNEL_ID,
  createNotificationData,
  getChannelId,
  parseNotificationEvent,
  SUMMARY_CHANNEL_ID,
} from '../alerts/pushPayload';

const TOKEN_TIMEOUT_MS = 5000;

function readEvent({ request }: Notifications.Notification): AlertEvent | null {
  return parseNotificationEvent(request.content.data);
}

/** Resolves to false if the user has blocked the alert channel. iOS has no channels. */
async function createChannels(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  await Notifications.setNotificationChannelAsync(SUMMARY_CHANNEL_ID, {
    name: 'Summaries of frequent earthquakes',
    importance: Notifications.AndroidImportance.LOW,
  });
  const channel = await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Earthquake and volcano alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** Reads `status`, because Android reports `granted` even if the app's notifications are off. */
async function resolvePermission(shouldPrompt: boolean): Promise<boolean> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return true;
  if (!shouldPrompt || !canAskAgain) return false;
  return (await Notifications.requestPermissionsAsync()).status === 'granted';
}

/** Resolves to null on failure. Without a network, iOS neither resolves nor rejects the request. */
function requestToken(): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function scheduleNotification(notification: AlertNotification): Promise<void> {
  const { collapseId, title, body, isSilent } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: collapseId,
    content: {
      title,
      body,
      data: createNotificationData(notification),
      sound: !isSilent,
      interruptionLevel: isSilent ? 'passive' : 'timeSensitive',
    },
    trigger: Platform.OS === 'android' ? { channelId: getChannelId(notification) } : null,
  });
}

function setForegroundHandler(
  shouldDisplayPush: (event: AlertEvent | null) => boolean = () => true,
): void {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const { trigger } = notification.request;
      const event = readEvent(notification);
      const isPush = !!trigger && 'type' in trigger && trigger.type === 'push';
      const isDisplayed = !isPush || shouldDisplayPush(event);
      const isAudible = isDisplayed && event?.delivery !== 'summarized';
      return {
        shouldShowList: isDisplayed,
        shouldShowBanner: isAudible,
        shouldPlaySound: isAudible,
        shouldSetBadge: false,
      };
    },
  });
}

function subscribeToTaps(listener: (event: AlertEvent | null) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(readEvent(response.notification));
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDevicePushGateway(): PushGateway {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  let token: string | null = null;
  // Without a handler, a push that arrives while the app starts would not be displayed.
  setForegroundHandler();
  return {
    async register({ shouldPrompt } = { shouldPrompt: true }) {
      // Android 13 shows its permission prompt only once a channel exists.
      const isChannelEnabled = await createChannels();
      const isPermitted = await resolvePermission(shouldPrompt);
      if (!isChannelEnabled || !isPermitted) return { status: 'denied' };
      token ??= await requestToken();
      return { status: 'granted', pushToken: token === null ? null : { platform, token } };
    },
    getDeviceId: async () => (platform === 'ios' ? getIosIdForVendorAsync() : getAndroidId()),
    schedule: scheduleNotification,
    async listDisplayedEvents() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap((notification) => readEvent(notification) ?? []);
    },
    onReceive(listener) {
      setForegroundHandler(listener);
      return () => setForegroundHandler();
    },
    onOpen: subscribeToTaps,
    onTokenChange(listener) {
      // The library also emits this event for each token request, with an unchanged token.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === token) return;
        token = data;
        listener();
      });
      return () => subscription.remove();
    },
  };
}
