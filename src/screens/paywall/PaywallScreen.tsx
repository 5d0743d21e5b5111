import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfferLayout } from '../../components/billing/OfferLayout';
import { PlanOffer } from '../../components/billing/PlanOffer';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { activePlanAtom } from '../../hooks/atoms/entitlementAtoms';
import { useCheckout } from '../../hooks/queries/useCheckout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RADII } from '../../styles/tokens';
import { IslandIllustration } from './IslandIllustration';
import { PurchaseConfirmation } from './PurchaseConfirmation';

export function PaywallScreen(): ReactElement {
  const navigation = useAppNavigation();
  const checkout = useCheckout();
  const activePlan = useAtomValue(activePlanAtom);
  const [initialPlanId] = useState(activePlan?.planId);
  const header = <ScreenHeader title="Plans" />;

  // A plan can also change without a checkout, when a pending purchase is approved.
  const isConfirmed =
    activePlan !== null &&
    (activePlan.planId !== initialPlanId ||
      activePlan.planId === 'lifetime' ||
      checkout.outcome === 'purchased' ||
      checkout.outcome === 'restored');

  if (isConfirmed) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <PurchaseConfirmation activePlan={activePlan} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View style={styles.content}>
        <OfferLayout
          renderOffer={(isCompact) => <PlanOffer checkout={checkout} isCompact={isCompact} />}
        >
          <View style={styles.illustration}>
            <IslandIllustration />
          </View>
        </OfferLayout>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 1000 },
  illustration: { flex: 1, marginBottom: RADII.sheet },
});
