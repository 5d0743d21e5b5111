import { useSetAtom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { filterAtom, sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { formatRange } from '../../services/formatting/formatFilter';
import { REGIONS } from '../../services/geometry/regions';
import { SPACING } from '../../styles/tokens';
import { Pill } from '../ui/Pill';
import { OfflineBar } from './OfflineBar';
import { SourcePill } from './SourcePill';

/** Window widths, divided by the text scale, below which the three pills need less or more room. */
const MIN_CHEVRON_WIDTH = 370;
const MIN_FULL_GAP_WIDTH = 340;
const MIN_SINGLE_ROW_WIDTH = 310;

/** How much wider the source pill is for a historic source than for a live one. */
const HISTORIC_EXTRA_WIDTH = 50;

interface FilterPillsProps {
  /** True on a view whose search field already displays the query. */
  hasSearchField?: boolean;
}

/** The source, region and range of a view of quakes, with any active search and the offline bar. */
export function FilterPills({ hasSearchField = false }: FilterPillsProps): ReactElement {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { region, range, query } = useVisibleAtomValue(filterAtom);
  const changeFilter = useSetAtom(filterAtom);
  const source = useVisibleAtomValue(sourceAtom);
  const searchText = query.trim();
  const availableWidth = width / fontScale - (source.kind === 'live' ? 0 : HISTORIC_EXTRA_WIDTH);
  const chevron = availableWidth >= MIN_CHEVRON_WIDTH ? ChevronDown : undefined;
  const isWrapped = availableWidth < MIN_SINGLE_ROW_WIDTH || typeof range !== 'string';
  const columnGap = isWrapped || availableWidth >= MIN_FULL_GAP_WIDTH ? SPACING.sm : SPACING.xs;
  const openFilter = (): void => navigation.navigate('Filter');

  return (
    <View style={styles.container}>
      <View style={[styles.row, { columnGap }, isWrapped && styles.wrappedRow]}>
        <SourcePill />
        <Pill
          text={REGIONS[region].shortLabel}
          label={`Region: ${REGIONS[region].label}`}
          trailingIcon={chevron}
          onPress={openFilter}
        />
        <Pill
          text={formatRange(range)}
          label={`Time range: ${formatRange(range)}`}
          trailingIcon={chevron}
          onPress={openFilter}
        />
      </View>
      {searchText !== '' && !hasSearchField && (
        <Pill
          text={`“${searchText}”`}
          label={`Clear search for ${searchText}`}
          icon={Search}
          trailingIcon={X}
          onPress={() => changeFilter({ query: '' })}
          style={styles.searchPill}
        />
      )}
      <OfflineBar />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
  wrappedRow: { flexWrap: 'wrap' },
  searchPill: { alignSelf: 'flex-start', maxWidth: '100%' },
});
