import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ColorModeControl } from '../../components/scene/ColorModeControl';
import { Scene } from '../../components/scene/Scene';
import { SceneBoundary } from '../../components/scene/SceneBoundary';
import { SliderRow } from '../../components/scene/SliderRow';
import { Slider } from '../../components/ui/Slider';
import { useColorMode } from '../../hooks/scene/useColorMode';
import { useSceneQuakes } from '../../hooks/scene/useSceneQuakes';
import { formatInteger } from '../../services/formatting/formatNumber';
import { ISLAND_EXAGGERATION } from '../../services/scene/scenePositions';
import { ISLAND_SPACE } from '../../services/scene/sceneSpaces';
import { LAST_TIME_STEP } from '../../services/scene/timeSteps';

const DEGREES_PER_SECOND = { min: 2, initial: 8, max: 30, step: 2 };

function SpinScene(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const quakes = useSceneQuakes(ISLAND_SPACE);
  const pointCloud = quakes?.pointCloud ?? null;
  const [colorMode, setColorMode] = useColorMode(pointCloud);
  const [isSpinning, setIsSpinning] = useState(!isMotionReduced);
  const [degreesPerSecond, setDegreesPerSecond] = useState(DEGREES_PER_SECOND.initial);
  const appearance = useMemo(
    () => ({
      colorMode,
      timeStep: LAST_TIME_STEP,
      isPlaying: false,
      depthExaggeration: ISLAND_EXAGGERATION,
    }),
    [colorMode],
  );
  const speedText = `One turn in ${formatInteger(360 / degreesPerSecond)} seconds`;

  return (
    <Scene
      space={ISLAND_SPACE}
      quakes={quakes}
      appearance={appearance}
      spinDegreesPerSecond={isSpinning ? degreesPerSecond : 0}
      legend={
        <ColorModeControl pointCloud={pointCloud} appearance={appearance} onChange={setColorMode} />
      }
    >
      <SliderRow
        title="Speed"
        detail={speedText}
        playback={{ isPlaying: isSpinning, onToggle: () => setIsSpinning(!isSpinning) }}
      >
        <Slider
          label="Speed"
          value={degreesPerSecond}
          valueText={speedText}
          min={DEGREES_PER_SECOND.min}
          max={DEGREES_PER_SECOND.max}
          step={DEGREES_PER_SECOND.step}
          onChange={setDegreesPerSecond}
        />
      </SliderRow>
    </Scene>
  );
}

export function SpinView(): ReactElement {
  return (
    <SceneBoundary>
      <SpinScene />
    </SceneBoundary>
  );
}
