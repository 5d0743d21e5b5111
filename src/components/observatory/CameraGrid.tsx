import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatRecentTime } from '../../services/formatting/formatTime';
import { isCameraStale } from '../../services/observatory/cameraGroups';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import type { Camera } from '../../types/observatory';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { CameraFrame } from './CameraFrame';

const MIN_FOUR_COLUMN_WIDTH = 680;
const CELL_PADDING = SPACING.md / 2;

function describeCapture(camera: Camera, now: number): string {
  if (!camera.image) return 'No image yet';
  const { capturedAt } = camera.image;
  return isCameraStale(camera, now)
    ? `Stale · ${formatAge(capturedAt, now)}`
    : formatRecentTime(capturedAt, now);
}

function CameraTile({ camera }: { camera: Camera }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const captureText = describeCapture(camera, now);
  return (
    <Touchable
      label={`${camera.name} camera, ${camera.viewpoint}, ${captureText}`}
      onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
      style={styles.tile}
    >
      <Card isPadded={false} style={styles.card}>
        <CameraFrame camera={camera} style={styles.frame} />
        <View style={styles.text}>
          <AppText preset="captionStrong">{camera.name}</AppText>
          <AppText preset="footnote" color="textSecondary">
            {camera.viewpoint}
          </AppText>
          <AppText
            preset="footnote"
            color={isCameraStale(camera, now) ? 'warning' : 'textTertiary'}
          >
            {captureText}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

export function CameraGrid({ cameras }: { cameras: Camera[] }): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const hasLargeText = useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
  const maxColumnCount = size && size.width >= MIN_FOUR_COLUMN_WIDTH ? 4 : 2;
  const columnCount = hasLargeText ? maxColumnCount / 2 : maxColumnCount;
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {cameras.map((camera) => (
        <View key={camera.id} style={{ width: `${100 / columnCount}%`, padding: CELL_PADDING }}>
          <CameraTile camera={camera} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, borderRadius: RADII.button },
  frame: { width: '100%', aspectRatio: 3 / 2 },
  text: {
    gap: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
