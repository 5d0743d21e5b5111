import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { createAreaPath, createLinePath } from '../../services/observatory/layOutTiltChart';
import type { Point } from '../../types/geometry';

export const TRACE_DOT_RADIUS = 3.5;

/** A line over a fading fill, with a dot on its last point. */
export function TiltTrace({
  points,
  baselineY,
}: {
  points: Point[];
  baselineY: number;
}): ReactElement {
  const { accent } = useTheme().colors;
  const gradientId = useId();
  const lastPoint = points[points.length - 1];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} stopOpacity={0.26} />
          <Stop offset="1" stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
      <Path
        d={createLinePath(points)}
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={TRACE_DOT_RADIUS} fill={accent} />
    </>
  );
}
