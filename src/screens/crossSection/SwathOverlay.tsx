import { useAtomValue } from 'jotai';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path, Polygon } from 'react-native-svg';
import { DepthDots } from '../../components/charts/DepthDots';
import { sectionLineAtom } from '../../hooks/atoms/sectionAtoms';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useTheme } from '../../hooks/useTheme';
import { traceEllipse } from '../../services/charts/traceEllipse';
import type { MapProjection } from '../../services/geometry/createMapProjection';
import {
  createLineProjection,
  getSwathCorners,
  isInSwath,
} from '../../services/section/createLineProjection';
import { sampleEpicenters } from '../../services/section/sampleEpicenters';
import { getEndpoint } from '../../services/section/sectionLine';

const CONTEXT_DOT_RADIUS = 0.9;
const SWATH_DOT_SCALE = 0.6;

/** The line and its swath on the map. Epicenters are colored inside the swath and gray outside. */
export function SwathOverlay({ projection }: { projection: MapProjection }): ReactElement {
  const { colors } = useTheme();
  const { selection } = useQuakeSelection();
  const line = useAtomValue(sectionLineAtom);
  const start = projection.projectCoordinates(getEndpoint(line, 'start'));
  const end = projection.projectCoordinates(getEndpoint(line, 'end'));
  const corners = getSwathCorners(createLineProjection(line), line.widthKm);

  const dots = useMemo(() => sampleEpicenters(selection, projection), [selection, projection]);
  const contextPath = useMemo(
    () => dots.map((dot) => traceEllipse(dot, CONTEXT_DOT_RADIUS)).join(''),
    [dots],
  );
  const deferredLine = useDeferredValue(line);
  const swathDots = useMemo(() => {
    const lineProjection = createLineProjection(deferredLine);
    return dots.filter(
      (dot) =>
        !Number.isNaN(selection.catalog.depthsKm[dot.quakeIndex]) &&
        isInSwath(lineProjection, deferredLine.widthKm, dot),
    );
  }, [dots, selection, deferredLine]);

  return (
    <Svg {...projection.size} style={styles.overlay}>
      <Path d={contextPath} fill={colors.text} fillOpacity={0.3} />
      <Polygon
        points={corners.map(projection.projectCoordinates).flatMap(({ x, y }) => [x, y])}
        fill={colors.accent}
        fillOpacity={0.16}
        stroke={colors.accent}
        strokeOpacity={0.45}
        strokeWidth={0.75}
      />
      <DepthDots catalog={selection.catalog} dots={swathDots} scale={SWATH_DOT_SCALE} />
      <Line
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={colors.accent}
        strokeWidth={2}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
