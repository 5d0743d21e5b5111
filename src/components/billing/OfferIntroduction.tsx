import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { activePlanAtom } from '../../hooks/atoms/entitlementAtoms';
import { SPACING } from '../../styles/tokens';
import type { PlanId } from '../../types/billing';
import { AppText } from '../ui/AppText';

function describeOffer(activePlanId: PlanId | undefined, isCompact: boolean): string {
  if (activePlanId === 'daily')
    return 'Your day pass is active. Choose a plan to keep everything unlocked after it ends.';
  if (activePlanId === 'monthly')
    return 'You’re on Monthly. Pay once for Lifetime, then cancel Monthly in the store.';
  if (isCompact) return 'Unlock the 3D views, cross-sections and historic data.';
  return 'Unlock 3D Cloud, Spin View, Globe, cross-sections and historic data. The map and alerts are always free.';
}

export function OfferIntroduction({ isCompact }: { isCompact: boolean }): ReactElement {
  const activePlan = useAtomValue(activePlanAtom);
  return (
    <View style={styles.introduction}>
      <AppText preset={isCompact ? 'heading' : 'title'} role="heading">
        {activePlan ? 'Keep exploring' : 'See beneath the island'}
      </AppText>
      <AppText preset={isCompact ? 'caption' : 'body'} color="textSecondary">
        {describeOffer(activePlan?.planId, isCompact)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs },
});
