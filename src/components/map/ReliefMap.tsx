import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import {
  createMapProjection,
  type MapProjection,
} from '../../services/geometry/createMapProjection';
import type { BoundingBox } from '../../types/geometry';
import { ReliefBackdrop } from './ReliefBackdrop';

interface ReliefMapProps {
  /** The area to fit into the view. */
  bbox: BoundingBox;
  /** What the map shows, for screen readers. */
  summary: string;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
  /** Renders SVG elements over the relief. */
  children: (projection: MapProjection) => ReactNode;
}

/** A static map that works offline. */
export function ReliefMap({ bbox, summary, style, children }: ReliefMapProps): ReactElement {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const { minLat, maxLat, minLon, maxLon } = bbox;
  const projection = useMemo(
    () => size && createMapProjection({ minLat, maxLat, minLon, maxLon }, size),
    [minLat, maxLat, minLon, maxLon, size],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={handleLayout}
      style={[styles.map, { backgroundColor: colors.sea }, style]}
    >
      {projection && (
        <>
          <ReliefBackdrop projection={projection} />
          <Svg {...projection.size} style={styles.overlay}>
            {children(projection)}
          </Svg>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
