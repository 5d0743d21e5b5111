import { atom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QuakeRow } from '../../components/quakes/QuakeRow';
import { TsunamiAdvice } from '../../components/quakes/TsunamiAdvice';
import { AppText } from '../../components/ui/AppText';
import { TintedCard } from '../../components/ui/TintedCard';
import { nowAtom } from '../../hooks/atoms/deviceAtoms';
import { feedStoresAtom } from '../../hooks/atoms/feedAtoms';
import { useNow } from '../../hooks/useNow';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { needsTsunamiAdvice, selectPinnedQuakes } from '../../services/quakes/selectPinnedQuakes';
import { SPACING } from '../../styles/tokens';

const pinnedQuakesAtom = atom((get) =>
  selectPinnedQuakes(get(feedStoresAtom).all.quakes, get(nowAtom)),
);

/** Answers "was that a quake?" from live data, whatever the source and filter. */
export function PinnedQuakes(): ReactElement | null {
  const now = useNow();
  const quakes = useVisibleAtomValue(pinnedQuakesAtom);
  if (quakes.length === 0) return null;
  return (
    <>
      <TintedCard tone="danger" role="region" aria-label="Recent quake" style={styles.card}>
        <AppText preset="captionStrong" color="danger" role="heading">
          You may have felt this
        </AppText>
        {quakes.map((quake) => (
          <QuakeRow key={quake.id} quake={quake} />
        ))}
      </TintedCard>
      {quakes.some((quake) => needsTsunamiAdvice(quake, now)) && <TsunamiAdvice />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
