import { useServices } from './DependencyContext';
import { useShowToast } from './useShowToast';

/** The returned function opens the store's subscription settings. */
export function useManageSubscription(): () => void {
  const { openSubscriptionSettings } = useServices();
  const showToast = useShowToast();
  return () => {
    openSubscriptionSettings().catch(() => showToast({ message: 'The store couldn’t be opened.' }));
  };
}
