import { useSetAtom } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { filterAtom } from '../../hooks/atoms/sourceAtoms';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsSearchReady } from '../../hooks/useIsSearchReady';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { SearchField } from '../ui/SearchField';

const DEBOUNCE_MS = 200;

/** Edits the shared filter's query. Debounced, so that typing never waits for a large catalog. */
export function QuakeSearchField(): ReactElement {
  const { query } = useVisibleAtomValue(filterAtom);
  const changeFilter = useSetAtom(filterAtom);
  const isSearchReady = useIsSearchReady();
  const isNarrow = useIsNarrowScreen();
  const [pendingQuery, setPendingQuery] = useState<string | null>(null);

  useEffect(() => {
    if (pendingQuery === null || !isSearchReady) return;
    const timer = setTimeout(() => {
      changeFilter({ query: pendingQuery });
      setPendingQuery(null);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pendingQuery, isSearchReady, changeFilter]);

  return (
    <SearchField
      label="Search earthquakes"
      placeholder={isNarrow ? 'Place or magnitude' : 'Place or minimum magnitude'}
      value={pendingQuery ?? query}
      onChange={setPendingQuery}
    />
  );
}
