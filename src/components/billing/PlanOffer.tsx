import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Checkout } from '../../hooks/queries/useCheckout';
import { useOfferedPlans } from '../../hooks/queries/useOfferedPlans';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import { describePaymentTerms, formatPlanPrice } from '../../services/billing/describePlan';
import { SPACING } from '../../styles/tokens';
import { TEXT_PRESETS } from '../../styles/typography';
import type { PlanId } from '../../types/billing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CheckoutNotice } from './CheckoutNotice';
import { OfferIntroduction } from './OfferIntroduction';
import { OfferLinks } from './OfferLinks';
import { PlanOptions, PlanOptionsSkeleton } from './PlanOptions';
import { STORE_NAME } from './storeName';

interface PlanOfferProps {
  checkout: Checkout;
  isCompact: boolean;
}

/** The plans with their prices and terms, in every state of the store and of a purchase. */
export function PlanOffer({ checkout, isCompact }: PlanOfferProps): ReactElement {
  const { plans, isLoading, reloadPlans } = useOfferedPlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans.at(-1);
  const isPurchasing = checkout.runningAction === 'purchase';
  const actionName = useIsUnlocked() ? 'Upgrade' : 'Unlock';

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.scroll}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <OfferIntroduction isCompact={isCompact} />
        {isLoading && <PlanOptionsSkeleton isCompact={isCompact} />}
        {!isLoading && !selectedPlan && (
          <Notice
            tone="warning"
            icon={CloudOff}
            title="The store is unavailable"
            message="Prices couldn’t be loaded. Check your connection and that you’re signed in to the store."
            action={{ label: 'Try again', onPress: reloadPlans }}
          />
        )}
        {selectedPlan && (
          <PlanOptions
            plans={plans}
            selectedPlanId={selectedPlan.id}
            onSelect={setSelectedPlanId}
            isCompact={isCompact}
            isDisabled={checkout.isBusy}
          />
        )}
        <CheckoutNotice outcome={checkout.outcome} />
        {selectedPlan && (
          <View>
            <Button
              label={
                isPurchasing
                  ? 'Waiting for the store'
                  : `${actionName} for ${formatPlanPrice(selectedPlan)}`
              }
              onPress={() => checkout.purchasePlan(selectedPlan.id)}
              isBusy={isPurchasing}
              isDisabled={checkout.isBusy}
            />
            <AppText preset="footnote" color="textTertiary" align="center" style={styles.terms}>
              {describePaymentTerms(selectedPlan, STORE_NAME)}
            </AppText>
          </View>
        )}
      </View>
      <OfferLinks checkout={checkout} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg + SPACING.xs },
  compactContent: { gap: SPACING.sm, paddingTop: SPACING.lg },
  // Two lines for every plan, so that selecting another does not move the panel.
  terms: { minHeight: 2 * TEXT_PRESETS.footnote.lineHeight, marginTop: SPACING.sm },
});
