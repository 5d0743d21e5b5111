import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/DependencyContext';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { playSelectionHaptic } = useServices();

  function selectOption(option: SegmentOption<Value>): void {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.surfaceSelected }]}
            >
              <AppText
                preset="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADII.field,
  },
  target: { flexGrow: 1, flexShrink: 1 },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 32,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field - TRACK_INSET,
    overflow: 'hidden',
  },
});
