import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { Eruption } from '../../types/eruption';

export const LANE_HEIGHT = 16;
const DOT_RADIUS = 3;

export type MarkShape = 'duration' | 'uncertain' | 'errorInterval';

export function getMarkShape({ dating, isUncertain }: Eruption): MarkShape {
  if (dating.kind === 'radiocarbon') return 'errorInterval';
  return isUncertain ? 'uncertain' : 'duration';
}

interface LaneMarkProps {
  shape: MarkShape;
  x: number;
  width: number;
  isMatch: boolean;
}

export function LaneMark({ shape, x, width, isMatch }: LaneMarkProps): ReactElement {
  const { colors } = useTheme();
  const color = isMatch ? colors.data : colors.textTertiary;
  const dot = { cx: x + width / 2, cy: LANE_HEIGHT / 2, r: DOT_RADIUS };
  const bar = { x, width, height: LANE_HEIGHT, fill: color };
  if (shape === 'duration') return <Rect {...bar} opacity={isMatch ? 1 : 0.4} />;
  if (shape === 'uncertain') {
    return <Circle {...dot} fill={colors.surface} stroke={color} strokeWidth={1.2} />;
  }
  return (
    <>
      <Rect {...bar} opacity={0.25} />
      <Circle {...dot} fill={color} />
    </>
  );
}
