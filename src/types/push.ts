import type { AlertEvent } from './alertEvent';

export type PushPlatform = 'ios' | 'android';

/** An APNs device token or an FCM registration token. */
export interface PushToken {
  platform: PushPlatform;
  token: string;
}

/** `pushToken` is null while the platform's push service is unreachable. */
export type PushRegistration =
  { status: 'granted'; pushToken: PushToken | null } | { status: 'denied' };

export interface AlertNotification {
  /** A notification replaces a displayed or undelivered one with the same id. At most 64 bytes. */
  collapseId: string;
  title: string;
  body: string;
  isSilent: boolean;
  /** Null for a test notification. */
  event: AlertEvent | null;
}

export interface EventNotification extends AlertNotification {
  event: AlertEvent;
}

/** The device's notification system. Each `on…` method returns a function that unsubscribes. */
export interface PushGateway {
  /** Asks for permission unless `shouldPrompt` is false, and gets the push token. */
  register(options?: { shouldPrompt: boolean }): Promise<PushRegistration>;
  /** Returns an id that no backup copies to another phone, or null if unavailable. It is never sent. */
  getDeviceId(): Promise<string | null>;
  /** Displays a local notification now. */
  schedule(notification: AlertNotification): Promise<void>;
  /** Returns the events of the notifications that are in the notification center. */
  listDisplayedEvents(): Promise<AlertEvent[]>;
  /** `listener` gets each push that arrives in the foreground, and returns whether to display it. */
  onReceive(listener: (event: AlertEvent | null) => boolean): () => void;
  /** `listener` gets each tapped notification, including the one that launched the app. */
  onOpen(listener: (event: AlertEvent | null) => void): () => void;
  onTokenChange(listener: () => void): () => void;
}
