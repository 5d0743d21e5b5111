import { useSetAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { VolcanoLabels } from '../../components/map/VolcanoLabels';
import { sectionLineAtom } from '../../hooks/atoms/sectionAtoms';
import type { MapProjection } from '../../services/geometry/createMapProjection';
import { redrawLine } from '../../services/section/sectionLine';
import type { Point } from '../../types/geometry';
import { SwathOverlay } from './SwathOverlay';

/** A shorter drag is an unsteady tap; in dp. */
const MIN_STROKE_LENGTH = 8;

interface DrawingSurfaceProps {
  projection: MapProjection;
  onDrawEnd: () => void;
}

/** Covers the map, and replaces the displayed line with the one that the user drags across it. */
export function DrawingSurface({ projection, onDrawEnd }: DrawingSurfaceProps): ReactElement {
  const setLine = useSetAtom(sectionLineAtom);
  const [hasStroke, setHasStroke] = useState(false);

  function drawStroke(start: Point, end: Point): void {
    setHasStroke(true);
    setLine((line) =>
      redrawLine(line, projection.unprojectPoint(start), projection.unprojectPoint(end)),
    );
  }

  const drawGesture = Gesture.Pan()
    .withTestId('line-draw')
    .runOnJS(true)
    // Activates before the enclosing scroll view does.
    .minDistance(0)
    .onUpdate(({ x, y, translationX, translationY }) => {
      if (Math.hypot(translationX, translationY) < MIN_STROKE_LENGTH) return;
      drawStroke({ x: x - translationX, y: y - translationY }, { x, y });
    })
    .onEnd(({ translationX, translationY }) => {
      if (Math.hypot(translationX, translationY) >= MIN_STROKE_LENGTH) onDrawEnd();
    });

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        role="img"
        aria-label="Map of Hawaiʻi Island. Drag across it to draw a line."
        style={StyleSheet.absoluteFill}
      >
        {hasStroke && <SwathOverlay projection={projection} />}
        <Svg {...projection.size} style={styles.labels}>
          <VolcanoLabels projection={projection} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  labels: { position: 'absolute', pointerEvents: 'none' },
});
