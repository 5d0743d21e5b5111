import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Pill } from '../../components/ui/Pill';
import { savedLinesAtom, sectionLineAtom, selectLineAtom } from '../../hooks/atoms/sectionAtoms';
import { useServices } from '../../hooks/DependencyContext';
import { PRESET_LINES } from '../../services/section/presetLines';
import { SPACING } from '../../styles/tokens';

/** Keeps part of the previous pill in view, which shows that the row scrolls. */
const SELECTED_PILL_OFFSET = 56;

const selectedLineIdAtom = atom((get) => get(sectionLineAtom).id);

/** The saved lines and the presets. None is selected while the displayed line is unsaved. */
export function LinePicker(): ReactElement {
  const { playSelectionHaptic } = useServices();
  const isMotionReduced = useReducedMotion();
  const savedLines = useAtomValue(savedLinesAtom);
  const selectedLineId = useAtomValue(selectedLineIdAtom);
  const selectLine = useSetAtom(selectLineAtom);
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToPill({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = Math.max(0, layout.x - SELECTED_PILL_OFFSET);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Line"
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.pills}
    >
      {[...savedLines, ...PRESET_LINES].map((line) => (
        <View key={line.id} onLayout={line.id === selectedLineId ? scrollToPill : undefined}>
          <Pill
            text={line.name}
            isSelected={line.id === selectedLineId}
            onPress={() => {
              playSelectionHaptic();
              selectLine(line);
            }}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
