import { useAtomValue } from 'jotai';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CheckoutNotice } from '../../components/billing/CheckoutNotice';
import { RedundantSubscriptionNotice } from '../../components/billing/RedundantSubscriptionNotice';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { activePlanAtom } from '../../hooks/atoms/entitlementAtoms';
import { useCheckout } from '../../hooks/queries/useCheckout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { useNow } from '../../hooks/useNow';
import { useShowToast } from '../../hooks/useShowToast';
import { useTheme } from '../../hooks/useTheme';
import { describeExpiry, PLAN_NAMES } from '../../services/billing/describePlan';

export function PlanSettings(): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const now = useNow();
  const activePlan = useAtomValue(activePlanAtom);
  const showToast = useShowToast();
  const checkout = useCheckout(() => showToast({ message: 'Your purchase is restored.' }));
  const manageSubscription = useManageSubscription();

  return (
    <>
      <SectionHeader title="Your plan" />
      <ListGroup>
        <ListRow
          icon={activePlan ? LockOpen : Lock}
          title={activePlan ? PLAN_NAMES[activePlan.planId] : 'Free'}
          subtitle={
            activePlan
              ? describeExpiry(activePlan, now)
              : 'Unlock 3D, cross-sections and historic data'
          }
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          onPress={checkout.restorePurchases}
          isDisabled={checkout.isBusy}
          trailing={checkout.runningAction && <ActivityIndicator color={colors.text} />}
        />
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          role="link"
          onPress={manageSubscription}
          trailing={<Icon icon={ExternalLink} color="textTertiary" size="sm" />}
        />
      </ListGroup>
      <CheckoutNotice outcome={checkout.outcome} />
      <RedundantSubscriptionNotice />
    </>
  );
}
