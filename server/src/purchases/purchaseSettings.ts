import { z } from 'zod';
import { serviceAccountSchema } from '../providers/google/serviceAccountSchema';

/** The fields of the server's configuration that purchase validation reads. */
export const PURCHASE_SETTINGS = {
  /** The iOS bundle identifier and the Android package name. */
  APP_ID: z.string().default('app.olai'),
  APP_STORE_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  /** The text of an In-App Purchase key's .p8 file. */
  APP_STORE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY').optional(),
  GOOGLE_PLAY_URL: z.url().default('https://androidpublisher.googleapis.com'),
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
};
