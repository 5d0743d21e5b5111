import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../hooks/DependencyContext';
import { SPACING } from '../../styles/tokens';
import { Pill } from './Pill';
import type { SegmentOption } from './SegmentedControl';

/** How much of the preceding pills stays visible beside the selected one, in dp. */
const SELECTED_PILL_OFFSET = 150;

interface PillPickerProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A horizontally scrolling radio group, which keeps the selected pill in view. */
export function PillPicker<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  style,
}: PillPickerProps<Value>): ReactElement {
  const { playSelectionHaptic } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [pillOffsets, setPillOffsets] = useState(new Map<Value, number>());
  const selectedOffset = pillOffsets.get(value);

  useEffect(() => {
    if (selectedOffset === undefined) return;
    const x = Math.max(0, selectedOffset - SELECTED_PILL_OFFSET);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  function selectOption(option: SegmentOption<Value>): void {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.picker, style]}
      contentContainerStyle={styles.pills}
    >
      {options.map((option, optionIndex) => (
        <View
          key={`${optionIndex}:${option.value}`}
          onLayout={({ nativeEvent: { layout } }) =>
            setPillOffsets((offsets) => new Map(offsets).set(option.value, layout.x))
          }
        >
          <Pill
            text={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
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
