import type { StoreId } from '../../../src/types/billing';
import type { ServerContext } from '../createServerContext';
import { createAppStoreValidator } from './createAppStoreValidator';
import { createGooglePlayValidator } from './createGooglePlayValidator';
import type { ReceiptValidator } from './ReceiptValidator';

function configureAppStore({ config }: ServerContext): ReceiptValidator | null {
  const {
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_PRIVATE_KEY: privateKeyPem,
  } = config;
  if (!issuerId && !keyId && !privateKeyPem) return null;
  if (!issuerId || !keyId || !privateKeyPem) {
    throw new Error(
      'APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and APP_STORE_PRIVATE_KEY must be set together',
    );
  }
  return createAppStoreValidator({
    bundleId: config.APP_ID,
    productionUrl: config.APP_STORE_URL,
    sandboxUrl: config.APP_STORE_SANDBOX_URL,
    issuerId,
    keyId,
    privateKeyPem,
  });
}

function configureGooglePlay({ config, logger }: ServerContext): ReceiptValidator | null {
  if (!config.GOOGLE_PLAY_SERVICE_ACCOUNT) return null;
  return createGooglePlayValidator({
    packageName: config.APP_ID,
    apiUrl: config.GOOGLE_PLAY_URL,
    serviceAccount: config.GOOGLE_PLAY_SERVICE_ACCOUNT,
    logger,
  });
}

/** The validator of a store without credentials is null. */
export function createValidators(context: ServerContext): Record<StoreId, ReceiptValidator | null> {
  return { appStore: configureAppStore(context), googlePlay: configureGooglePlay(context) };
}
