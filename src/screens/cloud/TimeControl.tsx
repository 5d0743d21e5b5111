import type { ReactElement } from 'react';
import { SliderRow, SliderRowSkeleton } from '../../components/scene/SliderRow';
import { AppText } from '../../components/ui/AppText';
import { Slider } from '../../components/ui/Slider';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatCount } from '../../services/formatting/formatNumber';
import { formatStepTime } from '../../services/scene/describeScene';
import { LAST_TIME_STEP } from '../../services/scene/timeSteps';
import type { PointCloud } from '../../types/scene';
import type { TimePlayback } from './useTimePlayback';

interface TimeControlProps {
  pointCloud: PointCloud | null;
  playback: TimePlayback;
}

export function TimeControl({ pointCloud, playback }: TimeControlProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  if (pointCloud === null) return <SliderRowSkeleton />;
  if (pointCloud.drawnCount === 0) {
    return <AppText preset="bodyStrong">No quakes to show beneath the island</AppText>;
  }

  const { timeStep, isPlaying, seekToStep, togglePlayback } = playback;
  const timeText = formatStepTime(timeStep, pointCloud.timeWindow);
  const title = `Up to ${timeText}`;
  const countText = formatCount(pointCloud.cumulativeCounts[timeStep], 'quake');
  return (
    <SliderRow
      title={isNarrow ? timeText : title}
      detail={countText}
      playback={{ isPlaying, onToggle: togglePlayback }}
    >
      <Slider
        label="Time"
        value={timeStep}
        valueText={`${title}, ${countText}`}
        min={0}
        max={LAST_TIME_STEP}
        step={1}
        accessibilityStep={LAST_TIME_STEP / 10}
        onChange={seekToStep}
      />
    </SliderRow>
  );
}
