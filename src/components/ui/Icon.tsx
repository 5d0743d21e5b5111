import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/themes';
import { ICON_SIZES } from '../../styles/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof ICON_SIZES;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, color = 'text', size = 'md' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={ICON_SIZES[size]} />
    </View>
  );
}
