import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/themes';
import { TEXT_PRESETS, type TextPreset } from '../../styles/typography';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  preset = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_PRESETS[preset], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
