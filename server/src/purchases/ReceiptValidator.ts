import type { Receipt, Validation } from '../../../src/types/billing';

/** Rejects when the store gives no conclusive response, so that an outage revokes nothing. */
export type ReceiptValidator = (receipt: Receipt) => Promise<Validation>;
