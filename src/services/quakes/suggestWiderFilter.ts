import type { DataSource } from '../../types/dataSource';
import type { Filter } from '../../types/filter';

interface FilterSuggestion {
  label: string;
  changes: Partial<Filter>;
}

/** Returns the next change that admits more quakes, or null if `filter` admits all of them. */
export function suggestWiderFilter(
  filter: Filter,
  sourceKind: DataSource['kind'],
): FilterSuggestion | null {
  if (sourceKind === 'live' && filter.range !== 'd30') {
    return { label: 'Show 30 days', changes: { range: 'd30' } };
  }
  if (sourceKind === 'historic' && filter.range !== 'all') {
    return { label: 'Show all dates', changes: { range: 'all' } };
  }
  if (filter.region !== 'world') return { label: 'Show worldwide', changes: { region: 'world' } };
  if (filter.query !== '') return { label: 'Show all quakes', changes: { query: '' } };
  return null;
}
