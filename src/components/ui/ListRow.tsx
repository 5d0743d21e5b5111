import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import type { ColorName } from '../../styles/themes';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** What a screen reader announces; the title and subtitle by default. */
  label?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** A chevron by default when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: Role;
  'aria-checked'?: boolean;
  'aria-expanded'?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  label = subtitle ? `${title}, ${subtitle}` : title,
  icon,
  iconColor = 'accent',
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textTertiary" />,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color={iconColor} />}
      {leading}
      <View style={styles.text}>
        <AppText preset="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText preset="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 52 },
  text: { flex: 1, paddingVertical: SPACING.md },
});
