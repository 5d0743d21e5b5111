import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveDataStatusAtom } from '../../hooks/atoms/dataStatusAtoms';
import { isOnlineAtom } from '../../hooks/atoms/deviceAtoms';
import { sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useNow } from '../../hooks/useNow';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { formatRecentTime } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import { StaleDataBar } from '../ui/StaleDataBar';

/** An update usually arrives sooner, and then the layout never moves. */
const UPDATING_BAR_DELAY_MS = 2000;

function DelayedContent({ children }: { children: ReactElement }): ReactElement | null {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), UPDATING_BAR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasDelayElapsed ? children : null;
}

/** Appears while the displayed live quakes are not current. */
export function OfflineBar(): ReactElement | null {
  const now = useNow();
  const source = useVisibleAtomValue(sourceAtom);
  const status = useVisibleAtomValue(liveDataStatusAtom);
  const isOnline = useVisibleAtomValue(isOnlineAtom);
  if (source.kind !== 'live' || status.state !== 'ready' || status.freshness === 'current')
    return null;

  const formatClockTime = (time: number): string => formatRecentTime(time, now, 'HH:mm');
  const isUpdating = status.freshness === 'updating';
  const failureDetail = isOnline && !isUpdating ? 'USGS can’t be reached right now.' : undefined;
  const bar = (
    <View style={styles.margin}>
      <StaleDataBar
        title={`${isUpdating ? 'Updating' : 'Offline'} — data from ${formatClockTime(status.generated)}`}
        detail={
          status.partialStart === null
            ? failureDetail
            : `Quakes before ${formatClockTime(status.partialStart)} may be missing.`
        }
      />
    </View>
  );
  return isUpdating ? <DelayedContent>{bar}</DelayedContent> : bar;
}

const styles = StyleSheet.create({
  margin: { marginTop: SPACING.xs },
});
