import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET } from '../../styles/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** What a screen reader announces. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, at least 44 dp, and dimmed while pressed or disabled. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  // A busy control's text reports progress, so it keeps its contrast.
  const isDimmed = isDisabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
