import { useState } from 'react';
import { useRefreshFeeds } from './useFeedPolling';

/** Returns a "Try again" action that refetches the feeds, and says so while it does. */
export function useFeedRetryAction(): { label: string; onPress: () => void } {
  const refreshFeeds = useRefreshFeeds();
  const [isRetrying, setIsRetrying] = useState(false);

  function retryFeeds(): void {
    setIsRetrying(true);
    void refreshFeeds().finally(() => setIsRetrying(false));
  }

  return { label: isRetrying ? 'Trying…' : 'Try again', onPress: retryFeeds };
}
