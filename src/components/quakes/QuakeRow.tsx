import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOpenQuake } from '../../hooks/useOpenQuake';
import { useSettings } from '../../hooks/useSettings';
import { formatDepth } from '../../services/formatting/formatDistance';
import {
  describeMagnitude,
  formatEventType,
  formatPlace,
} from '../../services/formatting/formatQuake';
import { formatAge } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import type { Quake } from '../../types/quake';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';
import { MagnitudeBadge } from './MagnitudeBadge';

interface QuakeRowProps {
  quake: Quake;
  /** Replaces the depth in the subtitle. */
  detail?: string;
}

export function QuakeRow({ quake, detail }: QuakeRowProps): ReactElement {
  const { units } = useSettings();
  const now = useNow();
  const openQuake = useOpenQuake();
  const title = formatPlace(quake, units);
  const subtitle = [
    formatEventType(quake.type),
    formatAge(quake.time, now),
    detail ?? formatDepth(quake.depthKm, units),
  ]
    .filter((part) => part !== null)
    .join(' · ');
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${describeMagnitude(quake.mag)}, ${title}, ${subtitle}`}
      leading={<MagnitudeBadge mag={quake.mag} />}
      onPress={() => openQuake(quake)}
    />
  );
}

export function QuakeRowSkeleton(): ReactElement {
  return (
    <View style={styles.skeletonRow}>
      <Skeleton width={44} height={44} radius={14} />
      <View style={styles.skeletonText}>
        <Skeleton width="62%" height={14} />
        <Skeleton width="44%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: 63 },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
