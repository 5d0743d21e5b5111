import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Mountain from 'lucide-react-native/icons/mountain';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StateMessage } from '../../components/ui/StateMessage';
import { ERUPTIONS } from '../../services/eruptions/eruptions';
import { filterEruptions } from '../../services/eruptions/filterEruptions';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import { SPACING } from '../../styles/tokens';
import type { Eruption, EruptionFilter } from '../../types/eruption';
import { EruptionRow } from './EruptionRow';

interface EruptionListProps {
  filter: EruptionFilter;
  onClearFilter: () => void;
  header?: ReactElement;
  footer?: ReactElement;
}

export function EruptionList({
  filter,
  onClearFilter,
  header,
  footer,
}: EruptionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Eruption>>(null);
  const eruptions = useMemo(() => filterEruptions(ERUPTIONS, filter), [filter]);
  const volcanoName = filter.volcano ? VOLCANOES[filter.volcano].name : 'any volcano';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      data={eruptions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EruptionRow eruption={item} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingBottom: SPACING.md }}
      ListFooterComponent={eruptions.length > 0 ? footer : undefined}
      ListEmptyComponent={
        <StateMessage
          icon={Mountain}
          title="No eruptions match"
          message={`Nothing is listed for ${volcanoName} with these filters.`}
          action={{ label: 'Clear filters', onPress: onClearFilter }}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}
