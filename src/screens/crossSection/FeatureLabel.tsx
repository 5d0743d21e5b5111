import type { ReactElement } from 'react';
import { Line, Rect } from 'react-native-svg';
import { SvgLabel } from '../../components/charts/SvgLabel';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { estimateLabelSize, LABEL_LINE_HEIGHT } from '../../services/section/positionLabels';
import { ROCK_COLORS } from '../../styles/sectionColors';
import { THEMES } from '../../styles/themes';
import type { SectionLabel } from '../../types/section';

/** Over more quakes than this, the outline of the text is not enough to read it. */
const MAX_COUNT_WITHOUT_BACKDROP = 60;

export function FeatureLabel({
  text,
  kind,
  x,
  y,
  target,
  coveredQuakeCount,
}: SectionLabel): ReactElement {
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
      {isOnRock && coveredQuakeCount > MAX_COUNT_WITHOUT_BACKDROP && (
        <Rect
          x={x - width / 2}
          y={top - 1}
          width={width}
          height={height + 2}
          rx={6}
          fill={ROCK_COLORS.mantle}
          fillOpacity={0.72}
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
