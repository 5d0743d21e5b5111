import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { formatPlanPrice, PLAN_NAMES, PLAN_SUMMARIES } from '../../services/billing/describePlan';
import { PLAN_IDS } from '../../services/billing/plans';
import { applyOpacity } from '../../styles/applyOpacity';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import type { Plan, PlanId } from '../../types/billing';
import { AppText } from '../ui/AppText';
import { RadioMark } from '../ui/RadioMark';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

const OPTION_HEIGHT = 60;
const BUTTON_HEIGHT = 50;
const TERMS_HEIGHT = 32;

function PlanTile({ plan }: { plan: Plan }): ReactElement {
  return (
    <>
      <AppText preset="caption" color="textSecondary" align="center">
        {PLAN_NAMES[plan.id]}
      </AppText>
      <AppText preset="bodyStrong" align="center">
        {plan.localizedPrice}
      </AppText>
    </>
  );
}

function PlanRow({ plan, isSelected }: { plan: Plan; isSelected: boolean }): ReactElement {
  return (
    <>
      <RadioMark isSelected={isSelected} />
      <View style={styles.fill}>
        <AppText preset="bodyStrong">{PLAN_NAMES[plan.id]}</AppText>
        <AppText preset="caption" color="textSecondary">
          {PLAN_SUMMARIES[plan.id]}
        </AppText>
      </View>
      <AppText preset="bodyStrong" align="right" style={styles.price}>
        {plan.localizedPrice}
      </AppText>
    </>
  );
}

interface PlanOptionsProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
  /** Shows the plans side by side, unless the text is too large for that. */
  isCompact: boolean;
  isDisabled: boolean;
}

export function PlanOptions({
  plans,
  selectedPlanId,
  onSelect,
  isCompact,
  isDisabled,
}: PlanOptionsProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isTiled = isCompact && fontScale <= MAX_CONTROL_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label="Plans" style={[styles.group, isTiled && styles.tiles]}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlanId;
        const surfaceStyle = isSelected
          ? { backgroundColor: applyOpacity(colors.accent, 0.12), borderColor: colors.accent }
          : { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised };
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            label={`${PLAN_NAMES[plan.id]}, ${formatPlanPrice(plan)}, ${PLAN_SUMMARIES[plan.id]}`}
            onPress={() => onSelect(plan.id)}
            isDisabled={isDisabled}
            style={[styles.option, isTiled ? styles.tile : styles.row, surfaceStyle]}
          >
            {isTiled ? <PlanTile plan={plan} /> : <PlanRow plan={plan} isSelected={isSelected} />}
          </Touchable>
        );
      })}
    </View>
  );
}

/** Occupies the space of the options, the purchase button and the payment terms. */
export function PlanOptionsSkeleton({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading prices" style={styles.group}>
      <View style={[styles.group, isCompact ? styles.tiles : styles.skeletonRows]}>
        {PLAN_IDS.map((planId) => (
          <View key={planId} style={isCompact && styles.fill}>
            <Skeleton height={OPTION_HEIGHT} radius={RADII.button} />
          </View>
        ))}
      </View>
      <Skeleton height={BUTTON_HEIGHT} radius={RADII.button} />
      <View style={styles.skeletonTerms}>
        <Skeleton width="80%" height={SPACING.md} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  group: { gap: SPACING.sm },
  tiles: { flexDirection: 'row' },
  option: {
    minHeight: OPTION_HEIGHT,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 2,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
  },
  tile: { flex: 1, paddingHorizontal: SPACING.xs },
  price: { maxWidth: '40%' },
  skeletonRows: { marginBottom: SPACING.xs },
  skeletonTerms: { height: TERMS_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
