import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraFrame } from '../../components/observatory/CameraFrame';
import { ZoomableView } from '../../components/observatory/ZoomableView';
import { AppText } from '../../components/ui/AppText';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatRecentTime } from '../../services/formatting/formatTime';
import { isCameraStale } from '../../services/observatory/cameraGroups';
import { SPACING } from '../../styles/tokens';
import type { Camera } from '../../types/observatory';

const DEFAULT_ASPECT_RATIO = 16 / 9;

interface CameraViewerProps {
  camera: Camera;
  /** A new value reloads the image and keeps the zoom. */
  imageKey: number;
}

export function CameraViewer({ camera, imageKey }: CameraViewerProps): ReactElement {
  const now = useNow();
  const { name, viewpoint, operator, image } = camera;
  const isStale = isCameraStale(camera, now);
  return (
    <>
      <ZoomableView
        label={`Latest image of ${name}`}
        aspectRatio={image?.aspectRatio ?? DEFAULT_ASPECT_RATIO}
        style={styles.viewer}
      >
        <CameraFrame key={imageKey} camera={camera} isFullSize style={StyleSheet.absoluteFill} />
      </ZoomableView>
      <View>
        <AppText preset="bodyStrong">
          {viewpoint} · {operator}
        </AppText>
        <AppText preset="caption" color={isStale ? 'warning' : 'textSecondary'}>
          {image
            ? `${isStale ? 'Stale · captured' : 'Captured'} ${formatRecentTime(image.capturedAt, now)} · ${formatAge(image.capturedAt, now)}`
            : 'This camera hasn’t sent an image yet.'}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, marginHorizontal: -SPACING.lg },
});
