import { z } from 'zod';
import type { AlertEvent } from '../../types/alertEvent';
import type { AlertNotification } from '../../types/push';
import { alertEventSchema } from './log/alertEventSchema';

export const ALERT_CHANNEL_ID = 'alerts';
export const SUMMARY_CHANNEL_ID = 'summaries';

const notificationDataSchema = z.object({ event: alertEventSchema });

/** Returns the Android channel, which determines sound and importance. */
export function getChannelId({ isSilent }: AlertNotification): string {
  return isSilent ? SUMMARY_CHANNEL_ID : ALERT_CHANNEL_ID;
}

/** Returns the custom data of a local or remote notification. */
export function createNotificationData({ event }: AlertNotification): { event?: AlertEvent } {
  return event === null ? {} : { event };
}

export function parseNotificationEvent(data: unknown): AlertEvent | null {
  return notificationDataSchema.safeParse(data).data?.event ?? null;
}
