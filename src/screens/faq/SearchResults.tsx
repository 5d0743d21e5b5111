import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FaqIndex } from '../../services/faq/buildFaqIndex';
import { searchFaq } from '../../services/faq/searchFaq';
import { formatCount } from '../../services/formatting/formatNumber';
import { RADII, SPACING } from '../../styles/tokens';
import type { FaqSearchResult } from '../../types/faq';
import { SearchResultRow } from './SearchResultRow';

const SKELETON_ROW_COUNT = 4;
const ROW_HEIGHT = 101;

function renderResult({ item }: { item: FaqSearchResult }): ReactElement {
  return <SearchResultRow result={item} />;
}

function StatusLine({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <AppText preset="caption" color="textSecondary" aria-live="polite" style={styles.status}>
      {text}
    </AppText>
  );
}

interface SearchResultsProps {
  /** Undefined while it is being built. */
  index: FaqIndex | undefined;
  query: string;
  onClearQuery: () => void;
}

export function SearchResults({ index, query, onClearQuery }: SearchResultsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<FaqSearchResult>>(null);
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => index && searchFaq(index, deferredQuery), [index, deferredQuery]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results]);

  if (!results) {
    return (
      <View style={styles.margins}>
        <StatusLine text="Searching…" />
        <View style={styles.skeletonRows}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
            <Skeleton key={rowIndex} height={ROW_HEIGHT} radius={RADII.card} />
          ))}
        </View>
      </View>
    );
  }
  if (results.length === 0) {
    return (
      <ScrollContent>
        <StateMessage
          icon={SearchX}
          title="No answers found"
          message={`Nothing matches “${deferredQuery}”. Try another word, or look through the topics.`}
          action={{ label: 'Browse topics', onPress: onClearQuery }}
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={results}
      renderItem={renderResult}
      ListHeaderComponent={<StatusLine text={formatCount(results.length, 'top answer')} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...styles.margins, paddingBottom: insets.bottom + SPACING.sm }}
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACING.lg },
  status: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  skeletonRows: { gap: SPACING.sm },
});
