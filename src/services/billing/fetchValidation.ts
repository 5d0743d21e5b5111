import type { OwnedPurchase, Validation } from '../../types/billing';
import type { AppServices } from '../../types/services';
import { postJson } from '../http/postJson';
import { HOUR_MS } from '../time/durations';
import { VALIDATION_PATH, validationSchema } from './purchaseSchemas';

/** A store's server API can learn of a purchase later than the device does. */
const MAX_PROPAGATION_DELAY_MS = HOUR_MS;

/** Rejects unless the server gives a conclusive result, so that the caller retries. */
export async function fetchValidation(
  { fetch, config }: Pick<AppServices, 'fetch' | 'config'>,
  { storeId, planId, token, purchasedAt }: OwnedPurchase,
): Promise<Validation> {
  const receipt = { storeId, planId, token };
  const response = await postJson(fetch, config.serverUrl + VALIDATION_PATH, receipt);
  const validation = validationSchema.parse(await response.json());

  const ageMs = Date.now() - purchasedAt;
  const isUnconfirmed = validation.status === 'unknown' || validation.status === 'pending';
  if (isUnconfirmed && ageMs < MAX_PROPAGATION_DELAY_MS) {
    throw new Error(`Status ${validation.status} is inconclusive ${ageMs} ms after the purchase`);
  }
  return validation;
}
