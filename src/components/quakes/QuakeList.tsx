import { FlashList } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { getQuake } from '../../services/catalog/getQuake';
import { sortQuakes, type SortOrder } from '../../services/catalog/sortQuakes';
import { formatDistance } from '../../services/formatting/formatDistance';
import { computeDistanceKm } from '../../services/geometry/greatCircle';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/tokens';
import type { QuakeSelection } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import { Divider } from '../ui/Divider';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { StateMessage } from '../ui/StateMessage';
import { QuakeRow, QuakeRowSkeleton } from './QuakeRow';

/** FlashList lays out every item that it receives, so it gets the rows in pages. */
const PAGE_ROW_COUNT = 500;
const SKELETON_ROW_COUNT = 8;

const SORT_OPTIONS: SegmentOption<SortOrder['by']>[] = [
  { value: 'time', label: 'Newest' },
  { value: 'magnitude', label: 'Strongest' },
  { value: 'distance', label: 'Nearest' },
];

function SkeletonRows(): ReactElement {
  return (
    <View accessible aria-label="Loading earthquakes" style={styles.margins}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <QuakeRowSkeleton key={rowIndex} />
      ))}
    </View>
  );
}

interface SortedRowsProps {
  selection: QuakeSelection;
  order: SortOrder;
}

function SortedRows({ selection, order }: SortedRowsProps): ReactElement {
  const { units } = useSettings();
  const insets = useSafeAreaInsets();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const sortedIndexes = useSlicedResult(
    useCallback(() => sortQuakes(selection, order), [selection, order]),
  );
  const pagedIndexes = useMemo(
    () => sortedIndexes && Array.from(sortedIndexes.subarray(0, rowCount)),
    [sortedIndexes, rowCount],
  );
  if (pagedIndexes === null) return <SkeletonRows />;

  function describeDistance(quake: Quake): string | undefined {
    if (order.by !== 'distance') return undefined;
    return `${formatDistance(computeDistanceKm(order.origin, quake), units)} from home`;
  }

  return (
    <FlashList
      data={pagedIndexes}
      renderItem={({ item: quakeIndex }) => {
        const quake = getQuake(selection.catalog, quakeIndex);
        return <QuakeRow quake={quake} detail={describeDistance(quake)} />;
      }}
      ItemSeparatorComponent={Divider}
      onEndReached={() => setRowCount(pagedIndexes.length + PAGE_ROW_COUNT)}
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom }}
    />
  );
}

/** A sortable list of `selection`, which is null while it loads. */
export function QuakeList({ selection }: { selection: QuakeSelection | null }): ReactElement {
  const navigation = useAppNavigation();
  const { homePoint } = useSettings();
  const [sortKey, setSortKey] = useState<SortOrder['by']>('time');
  const order = useMemo((): SortOrder | null => {
    if (sortKey !== 'distance') return { by: sortKey };
    return homePoint && { by: 'distance', origin: homePoint };
  }, [sortKey, homePoint]);

  return (
    <View style={styles.container}>
      <View style={styles.margins}>
        <SegmentedControl
          label="Sort"
          options={SORT_OPTIONS}
          value={sortKey}
          onChange={setSortKey}
        />
      </View>
      {order === null && (
        <StateMessage
          icon={MapPin}
          title="Set a home point first"
          message="Distances are measured from your home point."
          action={{ label: 'Set home point', onPress: () => navigation.navigate('HomePoint') }}
        />
      )}
      {order && !selection && <SkeletonRows />}
      {order && selection && <SortedRows key={sortKey} selection={selection} order={order} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  margins: { paddingHorizontal: SPACING.lg },
});
