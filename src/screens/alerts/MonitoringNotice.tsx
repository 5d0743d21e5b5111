import { useSetAtom } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../components/ui/Notice';
import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import { alertCheckRequestAtom, monitoringStateAtom } from '../../hooks/atoms/alertAtoms';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';

const RETRYABLE_NOTICES = {
  unconfirmed: {
    icon: CloudOff,
    title: 'Changes haven’t reached our server',
    message: 'Ōlaʻi keeps trying. Until then, rely on them only while the app is open.',
  },
  localOnly: {
    icon: CloudOff,
    title: 'Our server can’t alert you right now',
    message: 'This device is checking instead, so alerts can be late while the app is closed.',
  },
  offline: {
    icon: CloudOff,
    title: 'You’re offline',
    message: 'Alerts resume when you reconnect.',
  },
  stale: {
    icon: CloudOff,
    title: 'Can’t get current data',
    message: 'USGS data is delayed or out of reach. Alerts resume on their own.',
  },
  failed: {
    icon: TriangleAlert,
    title: 'Couldn’t check your alerts',
    message: 'This device may be out of storage. Free up some space and try again.',
  },
};

/** Explains a state in which an alert could be missed. */
export function MonitoringNotice(): ReactElement | null {
  const state = useVisibleAtomValue(monitoringStateAtom);
  const requestCheck = useSetAtom(alertCheckRequestAtom);
  const { openPermissionSettings } = useNotificationPermission();

  if (state === 'off' || state === 'pending' || state === 'active') return null;
  if (state === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title="Notifications off"
        message="Your alerts are saved and appear under Recent, but they can’t notify you."
        action={{ label: 'Open system settings', onPress: () => void openPermissionSettings() }}
      />
    );
  }
  return (
    <Notice
      {...RETRYABLE_NOTICES[state]}
      tone="warning"
      action={{ label: 'Try again', onPress: requestCheck }}
    />
  );
}
