import { useSetAtom } from 'jotai';
import { alertCheckRequestAtom } from '../atoms/alertAtoms';
import { useServices } from '../DependencyContext';

interface NotificationPermission {
  /** Shows the system prompt if it is still available, and resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
  /** Prompts first, because iOS lists the setting only for an app that has asked. */
  openPermissionSettings: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { pushGateway, openSystemSettings } = useServices();
  const requestCheck = useSetAtom(alertCheckRequestAtom);

  async function requestPermission(): Promise<boolean> {
    const { status } = await pushGateway.register();
    requestCheck();
    return status === 'granted';
  }

  async function openPermissionSettings(): Promise<void> {
    if (!(await requestPermission())) await openSystemSettings();
  }

  return { requestPermission, openPermissionSettings };
}
