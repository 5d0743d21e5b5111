import { useMemo, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useAutoRotation } from '../../hooks/scene/useAutoRotation';
import { animateCamera, useCameraValues } from '../../hooks/scene/useCameraValues';
import { useQuakePicking } from '../../hooks/scene/useQuakePicking';
import type { SceneSelection } from '../../hooks/scene/useSceneSelection';
import { useIsPreview } from '../../hooks/useIsPreview';
import { useSettings } from '../../hooks/useSettings';
import { fitViewport } from '../../services/scene/fitViewport';
import type { Size } from '../../types/geometry';
import type { SceneAppearance, SceneQuakes, SceneSpace } from '../../types/scene';
import { SceneGestureArea } from './SceneGestureArea';
import { SceneImage } from './SceneImage';
import { SceneOverlay } from './SceneOverlay';
import { TooltipPositioner } from './TooltipPositioner';

/** The part of the notes and Reset View row that the opening view stays clear of. */
const FOOTER_HEIGHT = 28;

export interface SceneContent {
  space: SceneSpace;
  /** Null while the first point cloud is built. */
  quakes: SceneQuakes | null;
  /** A new object draws a new frame, so it must be memoized. */
  appearance: SceneAppearance;
  spinDegreesPerSecond?: number;
}

interface InteractiveSceneProps extends SceneContent {
  size: Size;
  /** The edges that other views cover. */
  insets: EdgeInsets;
  selection: SceneSelection;
  tooltip: ReactElement | null;
}

export function InteractiveScene({
  space,
  quakes,
  appearance,
  spinDegreesPerSecond = 0,
  size,
  insets,
  selection,
  tooltip,
}: InteractiveSceneProps): ReactElement {
  const { units } = useSettings();
  const isPreview = useIsPreview();
  const cameraValues = useCameraValues(space.openingCamera);
  useAutoRotation(cameraValues, spinDegreesPerSecond);

  const { top, left, right } = insets;
  const bottom = insets.bottom + (isPreview ? 0 : FOOTER_HEIGHT);
  const baseFrame = useMemo(
    () => ({
      space,
      units,
      appearance,
      pointCloud: quakes?.pointCloud ?? null,
      viewport: fitViewport(space, size, { top, bottom, left, right }),
    }),
    [space, units, appearance, quakes, size, top, bottom, left, right],
  );
  const selectQuakeAt = useQuakePicking(baseFrame, quakes, cameraValues, selection);
  const { highlightedQuake } = selection;
  const viewProps = { baseFrame, cameraValues, topInset: top };

  return (
    <>
      <SceneImage {...viewProps} highlightedQuake={highlightedQuake} />
      <SceneGestureArea
        space={space}
        quakes={quakes}
        cameraValues={cameraValues}
        focalLength={baseFrame.viewport.focalLength}
        onTap={selectQuakeAt}
      />
      {!isPreview && (
        <SceneOverlay
          spaceId={space.id}
          pointCloud={baseFrame.pointCloud}
          tooltip={
            highlightedQuake &&
            tooltip && (
              <TooltipPositioner {...viewProps} hypocenter={highlightedQuake}>
                {tooltip}
              </TooltipPositioner>
            )
          }
          insets={insets}
          onResetView={() => animateCamera(cameraValues, space.openingCamera)}
        />
      )}
    </>
  );
}
