import { Suspense, useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { filterAtom } from '../../hooks/atoms/sourceAtoms';
import { useDeviceComponents } from '../../hooks/DependencyContext';
import { useCameraState, type CameraValues } from '../../hooks/scene/useCameraValues';
import { useIsSceneActive } from '../../hooks/scene/useIsSceneActive';
import { useIsPreview } from '../../hooks/useIsPreview';
import { useTheme } from '../../hooks/useTheme';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { createSceneProjection } from '../../services/scene/createSceneProjection';
import { listLabelAnchors } from '../../services/scene/labelAnchors';
import { layOutLabels } from '../../services/scene/layOutLabels';
import type { Hypocenter, SceneFrame } from '../../types/scene';
import { QuakeHighlight } from './QuakeHighlight';
import { SceneLabelView } from './SceneLabelView';

interface SceneImageProps {
  baseFrame: Omit<SceneFrame, 'camera'>;
  cameraValues: CameraValues;
  highlightedQuake: Hypocenter | null;
  topInset: number;
}

/** The canvas with its labels and highlight: the only views that render when the camera moves. */
export function SceneImage({
  baseFrame,
  cameraValues,
  highlightedQuake,
  topInset,
}: SceneImageProps): ReactElement {
  const { SceneCanvas } = useDeviceComponents();
  const { colors } = useTheme();
  const isPreview = useIsPreview();
  const isActive = useIsSceneActive();
  const { region } = useVisibleAtomValue(filterAtom);
  const { space, viewport, appearance } = baseFrame;
  const camera = useCameraState(cameraValues, space.openingCamera);
  const frame = useMemo(() => ({ ...baseFrame, camera }), [baseFrame, camera]);
  const projection = createSceneProjection(space, camera, viewport);
  const labelAnchors = isPreview ? [] : listLabelAnchors(frame, region, projection);
  const labels = layOutLabels(labelAnchors, viewport, topInset);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.image]}>
      <Suspense
        fallback={
          <ActivityIndicator color={colors.textSecondary} style={StyleSheet.absoluteFill} />
        }
      >
        <SceneCanvas frame={frame} isActive={isActive} />
        {labels.map((label) => (
          <SceneLabelView key={label.text} {...label} />
        ))}
        {highlightedQuake && !isPreview && (
          <QuakeHighlight
            hypocenter={highlightedQuake}
            projection={projection}
            depthExaggeration={appearance.depthExaggeration}
          />
        )}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { pointerEvents: 'none' },
});
