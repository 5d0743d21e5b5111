import { z } from 'zod';
import { formatInteger } from '../formatting/formatNumber';

const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

export const FEEDBACK_CATEGORIES = ['idea', 'question', 'bug', 'addition'] as const;

/** Validates the form in the app and, extended below, the request on the server. */
export const feedbackDraftSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  message: z
    .string()
    .trim()
    .min(MIN_MESSAGE_LENGTH, `Write at least ${MIN_MESSAGE_LENGTH} characters.`)
    .max(MAX_MESSAGE_LENGTH, `Keep it to ${formatInteger(MAX_MESSAGE_LENGTH)} characters.`),
});

export const feedbackRequestSchema = feedbackDraftSchema.extend({ id: z.guid().optional() });
