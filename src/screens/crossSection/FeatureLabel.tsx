import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { SvgLabel } from '../../components/charts/SvgLabel';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { estimateLabelSize, LABEL_LINE_HEIGHT } from '../../services/section/positionLabels';
import { THEMES } from '../../styles/themes';
import type { SectionLabel } from '../../types/section';

export function FeatureLabel({ text, kind, x, y, target }: SectionLabel): ReactElement {
  const theme = useTheme();
  const { height } = estimateLabelSize(text);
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
      {text.split('\n').map((lineText, lineIndex) => (
        <SvgLabel
          key={lineText}
          text={lineText}
          x={x}
          y={top + (lineIndex + 0.5) * LABEL_LINE_HEIGHT}
          color={kind === 'summit' || kind === 'structure' ? 'text' : 'textSecondary'}
          isEmphasized={kind === 'summit' || isOnRock}
        />
      ))}
    </ThemeContext>
  );
}
