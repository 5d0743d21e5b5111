import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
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

/** A horizontally scrolling radio group, which opens with the selected pill in view. */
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

  function scrollToPill({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = Math.max(0, layout.x - SELECTED_PILL_OFFSET);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }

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
      {options.map((option) => (
        <View
          key={String(option.value)}
          onLayout={option.value === value ? scrollToPill : undefined}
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
