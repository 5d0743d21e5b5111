import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/themes';
import { FONT_FAMILIES, TEXT_PRESETS } from '../../styles/typography';
import type { Point } from '../../types/geometry';

interface SvgLabelProps extends Point {
  text: string;
  anchor?: TextAnchor;
  color?: ColorName;
  /** Semibold with an outline, for text over a map or data. */
  isEmphasized?: boolean;
}

/** Text in a plot or a map, vertically centered on `y`. */
export function SvgLabel({
  text,
  x,
  y,
  anchor = 'middle',
  isEmphasized = false,
  color = isEmphasized ? 'text' : 'textTertiary',
}: SvgLabelProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize } = TEXT_PRESETS.label;
  const textProps = {
    x,
    y: y + fontSize * 0.36,
    fontSize,
    fontFamily: isEmphasized ? FONT_FAMILIES.semiBold : FONT_FAMILIES.regular,
    textAnchor: anchor,
  };
  return (
    <>
      {isEmphasized && (
        <Text
          {...textProps}
          fill={colors.background}
          stroke={colors.background}
          strokeWidth={3}
          strokeLinejoin="round"
          opacity={0.7}
        >
          {text}
        </Text>
      )}
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
