import { useMutation } from '@tanstack/react-query';
import type { LabelledAction } from '../../components/ui/TextButton';
import { useServices } from '../../hooks/DependencyContext';
import { useShowToast, type Toast } from '../../hooks/useShowToast';
import {
  sendTestNotification,
  type TestResult,
} from '../../services/alerts/monitoring/sendTestNotification';

/** Returns the "Send a test" action, which reports the path that the notification took. */
export function useTestAction(): LabelledAction {
  const services = useServices();
  const showToast = useShowToast();
  const toasts: Record<TestResult, Toast> = {
    pushed: { message: 'Test sent from our server. It should arrive in a few seconds.' },
    local: { message: 'Test sent from this device only, not from our server.' },
    denied: {
      message: 'Notifications are off for Ōlaʻi.',
      action: { label: 'Settings', onPress: () => void services.openSystemSettings() },
    },
  };
  const { mutate: sendTest, isPending } = useMutation({
    mutationFn: () => sendTestNotification(services),
    networkMode: 'always',
    onSuccess: (result) => showToast(toasts[result]),
    onError: () => showToast({ message: 'The test couldn’t be sent. Try again.' }),
  });
  if (isPending) return { label: 'Sending…', onPress: () => undefined };
  return { label: 'Send a test', onPress: () => sendTest() };
}
