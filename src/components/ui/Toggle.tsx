import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../../hooks/DependencyContext';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../styles/applyOpacity';
import { RADII, TRANSITION_MS } from '../../styles/tokens';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ value, onChange, ...touchableProps }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const { playSelectionHaptic } = useServices();
  const trackColor = value ? colors.accent : applyOpacity(colors.textTertiary, 0.35);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  function invertValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Touchable {...touchableProps} role="switch" aria-checked={value} onPress={invertValue}>
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, offsetStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADII.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
});
