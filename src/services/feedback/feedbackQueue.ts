import { z } from 'zod';
import type { Feedback, FeedbackDraft } from '../../types/feedback';
import type { AppServices } from '../../types/services';
import { HttpError } from '../http/fetchResponse';
import { postJson } from '../http/postJson';
import { defineListRecord } from '../storage/defineListRecord';
import { feedbackDraftSchema } from './feedbackSchemas';

const MAX_SENT_COUNT = 50;

/** These reject the content, so an automatic retry would be rejected too. */
const REJECTION_STATUSES = [400, 413, 422];

type FeedbackServices = Pick<AppServices, 'recordStore' | 'fetch' | 'config' | 'createUuid'>;

/** Oldest first. */
export const feedbackRecord = defineListRecord<Feedback>(
  'feedback',
  1,
  feedbackDraftSchema.extend({
    id: z.string(),
    createdAt: z.number(),
    sentAt: z.number().nullable(),
    status: z.enum(['queued', 'sent', 'failed']),
  }),
);

/** Stores `draft` for `sendQueuedFeedback`. Rejects if storage fails. */
export async function enqueueFeedback(
  { recordStore, createUuid }: FeedbackServices,
  draft: FeedbackDraft,
): Promise<void> {
  const feedback: Feedback = {
    ...draft,
    id: createUuid(),
    createdAt: Date.now(),
    sentAt: null,
    status: 'queued',
  };
  await recordStore.updateRecord(feedbackRecord, (items) => {
    const expiredItems = items.filter(({ status }) => status === 'sent').slice(0, -MAX_SENT_COUNT);
    return [...items.filter((item) => !expiredItems.includes(item)), feedback];
  });
}

export function setFeedbackStatus(
  items: Feedback[],
  id: string,
  status: Feedback['status'],
): Feedback[] {
  const sentAt = status === 'sent' ? Date.now() : null;
  return items.map((item) => (item.id === id ? { ...item, status, sentAt } : item));
}

async function postFeedback(
  { fetch, config }: FeedbackServices,
  { id, category, message }: Feedback,
): Promise<Feedback['status']> {
  try {
    const response = await postJson(fetch, `${config.serverUrl}/feedback`, {
      id,
      category,
      message,
    });
    // A captive portal answers with status 200.
    return response.status === 201 ? 'sent' : 'queued';
  } catch (error) {
    return error instanceof HttpError && REJECTION_STATUSES.includes(error.status)
      ? 'failed'
      : 'queued';
  }
}

/** Posts each queued message. The server ignores a repeated id, so a retry is always safe. */
export async function sendQueuedFeedback(services: FeedbackServices): Promise<void> {
  const { recordStore } = services;
  const queuedItems = recordStore
    .getRecord(feedbackRecord)
    .filter(({ status }) => status === 'queued');
  for (const feedback of queuedItems) {
    const status = await postFeedback(services, feedback);
    if (status === 'queued') continue;
    await recordStore.updateRecord(feedbackRecord, (items) =>
      setFeedbackStatus(items, feedback.id, status),
    );
  }
}
