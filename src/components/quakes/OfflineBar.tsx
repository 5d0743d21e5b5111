import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveDataStatusAtom } from '../../hooks/atoms/dataStatusAtoms';
import { isOnlineAtom } from '../../hooks/atoms/deviceAtoms';
import { hasFeedFailedAtom } from '../../hooks/atoms/feedAtoms';
import { sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useNow } from '../../hooks/useNow';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { formatRecentTime } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import { StaleDataBar } from '../ui/StaleDataBar';

/** Appears while the displayed live quakes come from the cache. */
export function OfflineBar(): ReactElement | null {
  const now = useNow();
  const source = useVisibleAtomValue(sourceAtom);
  const status = useVisibleAtomValue(liveDataStatusAtom);
  const isOnline = useVisibleAtomValue(isOnlineAtom);
  const hasFeedFailed = useVisibleAtomValue(hasFeedFailedAtom);
  if (source.kind !== 'live' || status.state !== 'ready' || !status.isStale) return null;

  const formatClockTime = (time: number): string => formatRecentTime(time, now, 'HH:mm');
  const cause = isOnline && !hasFeedFailed ? 'Updating' : 'Offline';
  const failureDetail = isOnline && hasFeedFailed ? 'USGS can’t be reached right now.' : undefined;
  return (
    <View style={styles.margin}>
      <StaleDataBar
        title={`${cause} — data from ${formatClockTime(status.generated)}`}
        detail={
          status.partialStart === null
            ? failureDetail
            : `Quakes before ${formatClockTime(status.partialStart)} may be missing.`
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { marginTop: SPACING.xs },
});
