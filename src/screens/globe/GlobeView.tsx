import { useMemo, useState, type ReactElement } from 'react';
import { MagnitudeLegend } from '../../components/charts/MagnitudeLegend';
import { Scene } from '../../components/scene/Scene';
import { SceneBoundary } from '../../components/scene/SceneBoundary';
import { SliderRow } from '../../components/scene/SliderRow';
import { Slider } from '../../components/ui/Slider';
import { useSceneQuakes } from '../../hooks/scene/useSceneQuakes';
import { GLOBE_DEPTH_EXAGGERATION, GLOBE_SPACE } from '../../services/scene/sceneSpaces';
import { LAST_TIME_STEP } from '../../services/scene/timeSteps';
import type { SceneAppearance } from '../../types/scene';

function GlobeScene(): ReactElement {
  const quakes = useSceneQuakes(GLOBE_SPACE);
  const [depthExaggeration, setDepthExaggeration] = useState(GLOBE_DEPTH_EXAGGERATION.initial);
  const appearance = useMemo(
    (): SceneAppearance => ({
      colorMode: 'magnitude',
      timeStep: LAST_TIME_STEP,
      isPlaying: false,
      depthExaggeration,
    }),
    [depthExaggeration],
  );

  return (
    <Scene space={GLOBE_SPACE} quakes={quakes} appearance={appearance} legend={<MagnitudeLegend />}>
      <SliderRow title="Depth exaggeration" detail={`${depthExaggeration}×`}>
        <Slider
          label="Depth exaggeration"
          value={depthExaggeration}
          valueText={depthExaggeration === 1 ? 'True scale' : `${depthExaggeration} times`}
          min={GLOBE_DEPTH_EXAGGERATION.min}
          max={GLOBE_DEPTH_EXAGGERATION.max}
          step={1}
          onChange={setDepthExaggeration}
        />
      </SliderRow>
    </Scene>
  );
}

/** Follows the filter. `GlobeScreen` also sets the region, which a pane shares with its neighbor. */
export function GlobeView(): ReactElement {
  return (
    <SceneBoundary>
      <GlobeScene />
    </SceneBoundary>
  );
}
