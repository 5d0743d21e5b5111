import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { hasRedundantSubscriptionAtom } from '../../hooks/atoms/entitlementAtoms';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { Notice } from '../ui/Notice';

export function RedundantSubscriptionNotice(): ReactElement | null {
  const hasRedundantSubscription = useAtomValue(hasRedundantSubscriptionAtom);
  const manageSubscription = useManageSubscription();
  if (!hasRedundantSubscription) return null;
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title="Your monthly plan still renews"
      message="You own Lifetime, so cancel Monthly in the store to avoid another charge."
      action={{ label: 'Cancel Monthly', onPress: manageSubscription }}
    />
  );
}
