import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { TintedCard } from '../../components/ui/TintedCard';
import { allFeedStoreAtom } from '../../hooks/atoms/feedAtoms';
import { useSettings } from '../../hooks/useSettings';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import {
  createAlertFormSchema,
  createRuleDraft,
  isQuakeRuleType,
} from '../../services/alerts/rules/alertForm';
import { countPastMatches } from '../../services/alerts/rules/countPastMatches';
import { formatCount } from '../../services/formatting/formatNumber';
import { SPACING } from '../../styles/tokens';

const COUNT_WORDS = ['at all', 'once'];

/** Says how often a valid quake rule would have fired in the live data that is already loaded. */
export function MatchEstimate(): ReactElement | null {
  const settings = useSettings();
  const feedStore = useVisibleAtomValue(allFeedStoreAtom);
  const { data: values } = createAlertFormSchema(settings).safeParse(useWatch());
  if (values === undefined || !isQuakeRuleType(values.type)) return null;
  const draft = createRuleDraft(values, settings.units);
  const estimate = countPastMatches(draft, settings.homePoint, feedStore);
  if (estimate === null) return null;

  const { matchCount, dayCount } = estimate;
  const period = dayCount === 1 ? '24 hours' : `${dayCount} days`;
  return (
    <TintedCard tone="accent" style={styles.card}>
      <Icon icon={RotateCcwClock} color="accent" />
      <AppText style={styles.text}>
        This would {matchCount === 0 && 'not '}have alerted you{' '}
        <AppText preset="bodyStrong">
          {COUNT_WORDS[matchCount] ?? formatCount(matchCount, 'time')}
        </AppText>{' '}
        in the last {period}.
      </AppText>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
