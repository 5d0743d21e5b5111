import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MagnitudeBadge } from '../../components/quakes/MagnitudeBadge';
import { AppText } from '../../components/ui/AppText';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { formatPlace } from '../../services/formatting/formatQuake';
import { formatAge } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import type { Quake } from '../../types/quake';

const STATUS_SUFFIXES = new Map([
  ['automatic', ' · Automatic, may be revised'],
  ['reviewed', ' · Reviewed by a seismologist'],
]);

export function QuakeHeading({ quake }: { quake: Quake }): ReactElement {
  const { units } = useSettings();
  const now = useNow();
  return (
    <View style={styles.row}>
      <MagnitudeBadge mag={quake.mag} isLarge />
      <View style={styles.text}>
        <AppText preset="heading" role="heading">
          {formatPlace(quake, units)}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {formatAge(quake.time, now)}
          {STATUS_SUFFIXES.get(quake.status)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
