import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useIsInPane } from '../../hooks/useIsInPane';
import { useNow } from '../../hooks/useNow';
import { useOpenQuake } from '../../hooks/useOpenQuake';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { formatDepth } from '../../services/formatting/formatDistance';
import {
  describeMagnitude,
  formatEventType,
  formatPlace,
} from '../../services/formatting/formatQuake';
import { formatAge } from '../../services/formatting/formatTime';
import { isSameQuake } from '../../services/quakes/isSameQuake';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import type { Quake } from '../../types/quake';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';
import { MagnitudeBadge } from './MagnitudeBadge';

interface QuakeRowProps {
  quake: Quake;
  /** Replaces the depth in the subtitle. */
  detail?: string;
}

/** Marks the selected row of a pane, where only a second press opens Quake Detail. */
function DetailsChip(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.accent }]}>
      <AppText
        preset="captionStrong"
        color="onAccent"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        Details
      </AppText>
    </View>
  );
}

export function QuakeRow({ quake, detail }: QuakeRowProps): ReactElement {
  const { units } = useSettings();
  const now = useNow();
  const openQuake = useOpenQuake();
  const isInPane = useIsInPane();
  const isSelected = isSameQuake(useVisibleAtomValue(selectedQuakeAtom), quake);
  const paneProps = { 'aria-selected': isSelected, trailing: isSelected && <DetailsChip /> };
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
      {...(isInPane && paneProps)}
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
  chip: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADII.pill },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: 63 },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
