import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { clampNumber } from '../../services/geometry/clampNumber';
import { MIN_TOUCH_TARGET } from '../../styles/tokens';

export const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  /** What a screen reader announces as the value, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  /** The change per screen reader gesture; `step` by default. */
  accessibilityStep?: number;
  onChange: (value: number) => void;
  /** Called with the final value of a drag or a screen reader gesture. */
  onCommit?: (value: number) => void;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  accessibilityStep = step,
  onChange,
  onCommit,
}: SliderProps): ReactElement {
  const { colors } = useTheme();

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const delta = nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    const adjustedValue = clampNumber(value + delta, min, max);
    onChange(adjustedValue);
    onCommit?.(adjustedValue);
  }

  // The native control announces a percentage, so this wrapper is the accessible element.
  return (
    <View
      accessible
      // React Native maps the `slider` role to no VoiceOver trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onValueChange={onChange}
          onSlidingComplete={onCommit}
          minimumTrackTintColor={colors.accent}
          // Android draws this part of the track at reduced opacity.
          maximumTrackTintColor={Platform.OS === 'android' ? colors.textTertiary : colors.border}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_TARGET },
});
