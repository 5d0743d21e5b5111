import type { AlertNotification, PushPlatform } from '../../../src/types/push';

export interface PushMessage {
  token: string;
  notification: AlertNotification;
  /** When the push service stops trying to reach an offline device. */
  expiresAt: number;
}

/** `reason` is the service's error code, and never contains the token. */
export type PushResult =
  | { status: 'sent' }
  | { status: 'retry'; reason: string; delayMs: number }
  /** The token has been invalid since `invalidatedAt`. */
  | { status: 'unregistered'; reason: string; invalidatedAt: number }
  /** The token is malformed, or belongs to another app or environment. */
  | { status: 'invalidToken'; reason: string }
  | { status: 'rejected'; reason: string };

/** Rejects on a network or authentication failure. */
export type PushSender = (message: PushMessage) => Promise<PushResult>;

/** A platform without credentials has no sender. */
export type PushSenders = Record<PushPlatform, PushSender | undefined>;
