import { groups, rollups } from 'd3-array';
import { HOUR_MS, SECOND_MS } from '../../../src/services/time/durations';
import type { ServerContext } from '../createServerContext';
import { markEventFailed } from '../database/alertEventRepository';
import {
  claimDeliveries,
  deleteDeliveries,
  postponeDeliveries,
  type Delivery,
} from '../database/deliveryRepository';
import type { Database } from '../database/tables';
import type { PushResult } from './PushSender';
import { sendPush, updatePushTargets } from './sendPush';

const BATCH_DELIVERY_COUNT = 1000;
/** Exceeds the timeouts of an OAuth request and a push request together. */
const LEASE_MS = 45 * SECOND_MS;
const PUSH_LIFETIME_MS = HOUR_MS;

interface Attempt extends Delivery {
  result: PushResult;
  /** Null if there is no further attempt. */
  retryDelayMs: number | null;
}

async function attemptDelivery(context: ServerContext, delivery: Delivery): Promise<Attempt> {
  const { notification, attemptCount } = delivery;
  const expiresAt = notification.event.firedAt + PUSH_LIFETIME_MS;
  const result = await sendPush(context, delivery, { notification, expiresAt });
  if (result.status !== 'retry') return { ...delivery, result, retryDelayMs: null };
  const delayMs = result.delayMs * 2 ** (attemptCount - 1);
  return { ...delivery, result, retryDelayMs: Date.now() + delayMs < expiresAt ? delayMs : null };
}

async function updateQueue(database: Database, attempts: Attempt[]): Promise<void> {
  for (const { deviceId, notification, result, retryDelayMs } of attempts) {
    if (result.status === 'sent' || retryDelayMs !== null) continue;
    await markEventFailed(database, { deviceId, event: notification.event });
  }
  for (const [delayMs, group] of groups(attempts, ({ retryDelayMs }) => retryDelayMs)) {
    const ids = group.map(({ id }) => id);
    if (delayMs === null) await deleteDeliveries(database, ids);
    else await postponeDeliveries(database, ids, delayMs);
  }
}

function logFailures({ logger }: ServerContext, attempts: Attempt[]): void {
  const reasons = attempts.flatMap(({ result }) => (result.status === 'sent' ? [] : result.reason));
  for (const [reason, pushCount] of rollups(reasons, ({ length }) => length, String)) {
    logger.warn({ reason, pushCount }, 'Push delivery failed');
  }
}

/** Sends every due push. Several instances can run this at once, and each takes its own batches. */
export async function deliverPushes(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const { database } = context;
  while (!signal?.aborted) {
    const deliveries = await claimDeliveries(database, {
      limit: BATCH_DELIVERY_COUNT,
      leaseMs: LEASE_MS,
    });
    if (deliveries.length === 0) return;
    const attempts = await Promise.all(
      deliveries.map((delivery) => attemptDelivery(context, delivery)),
    );
    await updatePushTargets(database, attempts);
    await updateQueue(database, attempts);
    logFailures(context, attempts);
  }
}
