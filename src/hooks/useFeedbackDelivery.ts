import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { feedbackRecord, sendQueuedFeedback } from '../services/feedback/feedbackQueue';
import { MINUTE_MS } from '../services/time/durations';
import { createRecordAtom } from './atoms/createRecordAtom';
import { isAppActiveAtom, isOnlineAtom } from './atoms/deviceAtoms';
import { useServices } from './DependencyContext';

const MUTATION_NAME = 'sendFeedback';
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

export const feedbackAtom = createRecordAtom(feedbackRecord);

/** Sends queued feedback at launch, when the queue changes, on reconnection, and periodically. */
export function useFeedbackDelivery(): void {
  const services = useServices();
  const isOnline = useAtomValue(isOnlineAtom);
  const isAppActive = useAtomValue(isAppActiveAtom);
  const queuedCount = useAtomValue(feedbackAtom).filter(({ status }) => status === 'queued').length;
  const { mutate: sendQueue } = useMutation({
    mutationKey: [MUTATION_NAME],
    mutationFn: () => sendQueuedFeedback(services),
    // Mutations of one scope run one at a time.
    scope: { id: MUTATION_NAME },
    networkMode: 'always',
  });

  useEffect(() => {
    if (!isOnline || !isAppActive || queuedCount === 0) return;
    sendQueue();
    const timer = setInterval(() => sendQueue(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, isAppActive, queuedCount, sendQueue]);
}

export function useIsSendingFeedback(): boolean {
  return useIsMutating({ mutationKey: [MUTATION_NAME] }) > 0;
}
