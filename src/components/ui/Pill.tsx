import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../styles/applyOpacity';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
  text: string;
  /** What a screen reader announces; `text` by default. */
  label?: string;
  onPress: () => void;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  /** When defined, the pill is one option of a radio group. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  text,
  label = text,
  icon,
  leading,
  trailingIcon,
  isSelected,
  ...touchableProps
}: PillProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'text';
  const surfaceStyle = isSelected
    ? { backgroundColor: applyOpacity(colors.accent, 0.1), borderColor: colors.accent }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised };
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...touchableProps}
    >
      <View style={[styles.pill, surfaceStyle]}>
        {icon && <Icon icon={icon} color={color} size="sm" />}
        {leading}
        <AppText
          preset="captionStrong"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.text}
        >
          {text}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size="sm" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    // Separates wrapped rows when enlarged text makes the pill as tall as its touch target.
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
