import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Pill } from '../../components/ui/Pill';
import { VOLCANO_IDS, VOLCANOES } from '../../services/geometry/volcanoes';
import { SPACING } from '../../styles/tokens';
import type { VolcanoId } from '../../types/volcano';

/** How much of the preceding pills stays visible beside the selected one, in dp. */
const SCROLL_MARGIN = 150;

interface VolcanoPillsProps {
  value: VolcanoId | null;
  onChange: (volcano: VolcanoId | null) => void;
}

export function VolcanoPills({ value, onChange }: VolcanoPillsProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);

  // A link can select a volcano whose pill is beyond the edge of the screen.
  function scrollToPill({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN);
    scrollView.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label="Volcano"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.pills}
    >
      {[null, ...VOLCANO_IDS].map((volcano) => (
        <View key={volcano ?? 'all'} onLayout={volcano === value ? scrollToPill : undefined}>
          <Pill
            text={volcano ? VOLCANOES[volcano].name : 'All'}
            isSelected={volcano === value}
            onPress={() => onChange(volcano)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  pills: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
