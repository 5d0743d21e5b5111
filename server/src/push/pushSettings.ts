import { z } from 'zod';
import { serviceAccountSchema } from '../providers/google/serviceAccountSchema';

/** The fields of the server's configuration that push delivery reads. */
export const PUSH_SETTINGS = {
  /** Development builds of the app need https://api.sandbox.push.apple.com. */
  APNS_URL: z.url().default('https://api.push.apple.com'),
  APNS_TEAM_ID: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  /** The text of an APNs key's .p8 file. */
  APNS_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY').optional(),
  FCM_URL: z.url().default('https://fcm.googleapis.com'),
  FCM_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
};
