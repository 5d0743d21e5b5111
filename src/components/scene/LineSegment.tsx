import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../types/geometry';

const UNSCALED_LENGTH = 100;

interface LineSegmentProps {
  start: Point;
  end: Point;
  color: string;
}

/** A transformed view. An SVG that changes on every frame would redraw a full-size bitmap. */
export function LineSegment({ start, end, color }: LineSegmentProps): ReactElement {
  const transform = [
    { translateX: (start.x + end.x) / 2 },
    { translateY: (start.y + end.y) / 2 },
    { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
    { scaleX: Math.hypot(end.x - start.x, end.y - start.y) / UNSCALED_LENGTH },
  ];
  return <View style={[styles.line, { backgroundColor: color, transform }]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -UNSCALED_LENGTH / 2,
    top: -0.5,
    width: UNSCALED_LENGTH,
    height: 1,
  },
});
