import type { ReactElement } from 'react';
import { Line, Rect } from 'react-native-svg';
import { SvgLabel } from '../../components/charts/SvgLabel';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { estimateLabelSize, LABEL_LINE_HEIGHT } from '../../services/section/positionLabels';
import { ROCK_COLORS } from '../../styles/sectionColors';
import { THEMES } from '../../styles/themes';
import type { SectionLabel } from '../../types/section';

export function FeatureLabel({ text, kind, x, y, target }: SectionLabel): ReactElement {
  const theme = useTheme();
  const { width, height } = estimateLabelSize(text);
  const top = y - height / 2;
  const isOnRock = kind === 'structure' || kind === 'layer';

  return (
    <ThemeContext value={isOnRock ? THEMES.dark : theme}>
      {target && (
        <Line
          x1={target.x}
          x2={target.x}
          y1={top + height + 1}
          y2={target.y}
          stroke={theme.colors.textTertiary}
          strokeWidth={0.75}
        />
      )}
      {kind === 'structure' && (
        <Rect
          x={x - width / 2 + 2}
          y={top - 1}
          width={width - 4}
          height={height + 2}
          rx={5}
          fill={ROCK_COLORS.mantle}
          fillOpacity={0.6}
        />
      )}
      {text.split('\n').map((lineText, lineIndex) => (
        <SvgLabel
          key={lineText}
          text={lineText}
          x={x}
          y={top + (lineIndex + 0.5) * LABEL_LINE_HEIGHT}
          color={kind === 'summit' || kind === 'structure' ? 'text' : 'textSecondary'}
          isEmphasized={kind === 'summit'}
        />
      ))}
    </ThemeContext>
  );
}
