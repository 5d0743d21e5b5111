export type FeedbackCategory = 'idea' | 'question' | 'bug' | 'addition';

export interface FeedbackDraft {
  category: FeedbackCategory;
  message: string;
}

export interface Feedback extends FeedbackDraft {
  id: string;
  createdAt: number;
  sentAt: number | null;
  /** `queued` is retried automatically; `failed` means that the server rejected the content. */
  status: 'queued' | 'sent' | 'failed';
}
