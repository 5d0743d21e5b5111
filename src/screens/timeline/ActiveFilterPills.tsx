import { useAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/ui/Pill';
import { ERUPTION_PERIODS } from '../../services/eruptions/eruptionPeriods';
import { ERUPTION_TYPE_LABELS } from '../../services/eruptions/eruptionTypes';
import { SPACING } from '../../styles/tokens';
import { timelineFilterAtom } from './timelineFilterAtom';

function RemovablePill({ text, onPress }: { text: string; onPress: () => void }): ReactElement {
  return <Pill text={text} label={`Remove filter: ${text}`} trailingIcon={X} onPress={onPress} />;
}

export function ActiveFilterPills(): ReactElement | null {
  const [{ type, period }, setFilter] = useAtom(timelineFilterAtom);
  if (type === null && period === null) return null;
  return (
    <View style={styles.pills}>
      {type && (
        <RemovablePill
          text={ERUPTION_TYPE_LABELS[type]}
          onPress={() => setFilter({ type: null, period })}
        />
      )}
      {period && (
        <RemovablePill
          text={ERUPTION_PERIODS[period].label}
          onPress={() => setFilter({ type, period: null })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
