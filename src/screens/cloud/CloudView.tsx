import { useMemo, type ReactElement } from 'react';
import { ColorModeControl } from '../../components/scene/ColorModeControl';
import { Scene } from '../../components/scene/Scene';
import { SceneBoundary } from '../../components/scene/SceneBoundary';
import { useColorMode } from '../../hooks/scene/useColorMode';
import { useSceneQuakes } from '../../hooks/scene/useSceneQuakes';
import { ISLAND_EXAGGERATION } from '../../services/scene/scenePositions';
import { ISLAND_SPACE } from '../../services/scene/sceneSpaces';
import { TimeControl } from './TimeControl';
import { useTimePlayback } from './useTimePlayback';

function CloudScene(): ReactElement {
  const quakes = useSceneQuakes(ISLAND_SPACE);
  const pointCloud = quakes?.pointCloud ?? null;
  const [colorMode, setColorMode] = useColorMode(pointCloud);
  const playback = useTimePlayback(pointCloud?.timeWindow ?? null);
  const { timeStep, isPlaying } = playback;
  const appearance = useMemo(
    () => ({ colorMode, timeStep, isPlaying, depthExaggeration: ISLAND_EXAGGERATION }),
    [colorMode, timeStep, isPlaying],
  );

  return (
    <Scene
      space={ISLAND_SPACE}
      quakes={quakes}
      appearance={appearance}
      legend={
        <ColorModeControl pointCloud={pointCloud} appearance={appearance} onChange={setColorMode} />
      }
    >
      <TimeControl pointCloud={pointCloud} playback={playback} />
    </Scene>
  );
}

export function CloudView(): ReactElement {
  return (
    <SceneBoundary>
      <CloudScene />
    </SceneBoundary>
  );
}
