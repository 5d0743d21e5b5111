import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { isCameraStale } from '../../services/observatory/cameraGroups';
import { applyOpacity } from '../../styles/applyOpacity';
import type { Camera } from '../../types/observatory';
import { ServerImage } from './ServerImage';

interface CameraFrameProps {
  camera: Camera;
  isFullSize?: boolean;
  /** Must give the frame a size. */
  style: StyleProp<ViewStyle>;
}

/** A camera's latest image, greyed while it is stale. */
export function CameraFrame({ camera, isFullSize = false, style }: CameraFrameProps): ReactElement {
  const { colors } = useTheme();
  const isStale = isCameraStale(camera, useNow());
  const { image } = camera;
  const urls = image ? [...(isFullSize ? [image.imageUrl] : []), image.thumbnailUrl] : [];
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }, style]}>
      <ServerImage urls={urls} contentFit="cover" />
      {isStale && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: applyOpacity(colors.textTertiary, 0.72) },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
