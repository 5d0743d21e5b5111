import { atom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QuakeRow } from '../../components/quakes/QuakeRow';
import { TsunamiAdvice } from '../../components/quakes/TsunamiAdvice';
import { AppText } from '../../components/ui/AppText';
import { StaleDataBar } from '../../components/ui/StaleDataBar';
import { TintedCard } from '../../components/ui/TintedCard';
import { liveDataStatusAtom, monitoringDataStatusAtom } from '../../hooks/atoms/dataStatusAtoms';
import { nowAtom } from '../../hooks/atoms/deviceAtoms';
import { allFeedStoreAtom } from '../../hooks/atoms/feedAtoms';
import { sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useNow } from '../../hooks/useNow';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { isDataUnreachable } from '../../services/quakes/getDataStatus';
import { needsTsunamiAdvice, selectPinnedQuakes } from '../../services/quakes/recentQuakeRules';
import { SPACING } from '../../styles/tokens';

const pinnedQuakesAtom = atom((get) =>
  selectPinnedQuakes(get(allFeedStoreAtom).quakes, get(nowAtom)),
);

/** True when the displayed source gives no sign that recent quakes cannot be fetched. */
const hasUnreportedFailureAtom = atom((get) => {
  const isReported = get(sourceAtom).kind === 'live' && isDataUnreachable(get(liveDataStatusAtom));
  return isDataUnreachable(get(monitoringDataStatusAtom)) && !isReported;
});

/** Answers "was that a quake?" from live data, whatever the source and filter. */
export function PinnedQuakes(): ReactElement {
  const now = useNow();
  const quakes = useVisibleAtomValue(pinnedQuakesAtom);
  const hasUnreportedFailure = useVisibleAtomValue(hasUnreportedFailureAtom);
  return (
    <>
      {hasUnreportedFailure && <StaleDataBar title="Can’t check for recent quakes right now" />}
      {quakes.length > 0 && (
        <TintedCard tone="danger" role="region" aria-label="Recent quake" style={styles.card}>
          <AppText preset="captionStrong" color="danger" role="heading">
            You may have felt this
          </AppText>
          {quakes.map((quake) => (
            <QuakeRow key={quake.id} quake={quake} />
          ))}
        </TintedCard>
      )}
      {quakes.some((quake) => needsTsunamiAdvice(quake, now)) && <TsunamiAdvice />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
