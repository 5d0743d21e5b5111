import { useQuery } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useMemo } from 'react';
import { feedStoresAtom } from '../../hooks/atoms/feedAtoms';
import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useServices } from '../../hooks/DependencyContext';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { fetchQuake } from '../../services/quakes/fetchQuake';
import { findLiveQuake, isQuakeWithdrawn } from '../../services/quakes/findLiveQuake';
import { LIVE_SOURCE_ID } from '../../services/quakes/parseFeed';
import type { Quake } from '../../types/quake';

type QuakeLookup =
  | { state: 'ready'; quake: Quake; isWithdrawn: boolean }
  | { state: 'error'; retryLookup: () => void }
  | { state: 'loading' | 'missing' };

/** Finds a quake in the live feeds, then in the user's last tap, then at USGS. */
export function useQuakeLookup(quakeId: string): QuakeLookup {
  const { fetch, config } = useServices();
  const store = useStore();
  const stores = useVisibleAtomValue(feedStoresAtom);
  const tappedQuake = useMemo(() => {
    const selectedQuake = store.get(selectedQuakeAtom);
    return selectedQuake?.id === quakeId ? selectedQuake : undefined;
  }, [store, quakeId]);
  const isHistoric = tappedQuake !== undefined && tappedQuake.sourceId !== LIVE_SOURCE_ID;
  const liveQuake = useMemo(() => findLiveQuake(stores, quakeId), [stores, quakeId]);
  const localQuake = isHistoric ? tappedQuake : (liveQuake ?? tappedQuake);

  const query = useQuery({
    queryKey: ['quake', quakeId],
    queryFn: () => fetchQuake(fetch, config.usgsUrl, quakeId),
    enabled: localQuake === undefined,
    networkMode: 'always',
  });

  if (localQuake) {
    const isWithdrawn = !isHistoric && isQuakeWithdrawn(stores, localQuake);
    return { state: 'ready', quake: localQuake, isWithdrawn };
  }
  if (query.data) return { state: 'ready', quake: query.data, isWithdrawn: false };
  if (query.isError) return { state: 'error', retryLookup: () => void query.refetch() };
  return { state: query.isPending ? 'loading' : 'missing' };
}
