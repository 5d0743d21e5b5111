import type { ReactElement } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { Eruption } from '../../types/eruption';

export const LANE_HEIGHT = 16;
const DOT_RADIUS = 3;
const DASHED_STROKE = { strokeWidth: 1.5, strokeDasharray: '2.5 2' };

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
  const centerX = x + width / 2;
  const bar = { x, width, height: LANE_HEIGHT, fill: color };
  if (shape === 'duration') return <Rect {...bar} opacity={isMatch ? 1 : 0.4} />;
  if (shape === 'uncertain') {
    return <Line x1={centerX} x2={centerX} y2={LANE_HEIGHT} stroke={color} {...DASHED_STROKE} />;
  }
  return (
    <>
      <Rect {...bar} opacity={0.25} />
      <Circle cx={centerX} cy={LANE_HEIGHT / 2} r={DOT_RADIUS} fill={color} />
    </>
  );
}
