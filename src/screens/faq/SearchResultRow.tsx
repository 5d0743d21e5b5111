import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { findFaqCategory } from '../../services/faq/faqCategories';
import { highlightResult } from '../../services/faq/highlightResult';
import { applyOpacity } from '../../styles/applyOpacity';
import { RADII, SPACING } from '../../styles/tokens';
import type { FaqSearchResult, TextSegment } from '../../types/faq';
import { useFaqNavigation } from './useFaqNavigation';

function HighlightedText({ segments }: { segments: TextSegment[] }): ReactElement[] {
  const { colors } = useTheme();
  const matchStyle = { color: colors.text, backgroundColor: applyOpacity(colors.accent, 0.2) };
  return segments.map(({ text, isMatch }, segmentIndex) => (
    <Text key={segmentIndex} style={isMatch && matchStyle}>
      {text}
    </Text>
  ));
}

export function SearchResultRow({ result }: { result: FaqSearchResult }): ReactElement {
  const { colors } = useTheme();
  const { openPage, isPageOpen } = useFaqNavigation();
  const { entry } = result;
  const page = { kind: 'answer', id: String(entry.id) } as const;
  const borderColor = isPageOpen(page) ? colors.accent : colors.surface;
  const { question, excerpt } = highlightResult(result);
  return (
    <Touchable
      label={entry.question}
      onPress={() => openPage(page)}
      style={[styles.row, { backgroundColor: colors.surface, borderColor }]}
    >
      <AppText preset="footnote" color="textTertiary">
        {findFaqCategory(entry.category)?.title}
      </AppText>
      <AppText preset="bodyStrong">
        <HighlightedText segments={question} />
      </AppText>
      <AppText preset="caption" color="textSecondary" numberOfLines={2}>
        <HighlightedText segments={excerpt} />
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
});
