import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { TiltTrace, TRACE_DOT_RADIUS } from '../../../components/observatory/TiltTrace';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Point } from '../../../types/geometry';
import type { TiltSample } from '../../../types/observatory';

const HEIGHT = 34;

function projectSamples(samples: TiltSample[], width: number): Point[] {
  const [startTime = 0, endTime = 0] = extent(samples, ({ time }) => time);
  const [minValue = 0, maxValue = 0] = extent(samples, ({ radialMicrorad }) => radialMicrorad);
  const getX = scaleLinear([startTime, endTime], [0, width - TRACE_DOT_RADIUS]);
  const getY = scaleLinear([minValue, maxValue], [HEIGHT - TRACE_DOT_RADIUS, TRACE_DOT_RADIUS]);
  return samples.map(({ time, radialMicrorad }) => ({ x: getX(time), y: getY(radialMicrorad) }));
}

export const TiltSparkline = memo(function TiltSparkline({
  samples,
}: {
  samples: TiltSample[];
}): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.sparkline}>
      {size && (
        <Svg width={size.width} height={HEIGHT} style={styles.plot}>
          <TiltTrace points={projectSamples(samples, size.width)} baselineY={HEIGHT} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sparkline: { height: HEIGHT },
  plot: { position: 'absolute', pointerEvents: 'none' },
});
