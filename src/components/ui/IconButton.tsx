import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADII } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isAccented?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  isAccented = false,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isAccented ? colors.accent : colors.surfaceRaised;
  return (
    <Touchable {...touchableProps} style={[styles.button, { backgroundColor }]}>
      <Icon icon={icon} color={isAccented ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    borderRadius: RADII.pill,
  },
});
