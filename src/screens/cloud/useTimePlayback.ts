import { useEffect, useEffectEvent, useState } from 'react';
import { filterAtom } from '../../hooks/atoms/sourceAtoms';
import { useIsSceneActive } from '../../hooks/scene/useIsSceneActive';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { getNearestTimeStep, getStepTime, LAST_TIME_STEP } from '../../services/scene/timeSteps';
import type { Filter, TimeWindow } from '../../types/filter';

const STEP_INTERVAL_MS = 40;

export interface TimePlayback {
  timeStep: number;
  isPlaying: boolean;
  seekToStep: (timeStep: number) => void;
  togglePlayback: () => void;
}

/**
 * The position is stored as a time, so it survives a live poll that changes `timeWindow`. At the
 * last step, or after a change of filter, it follows the newest quake.
 */
export function useTimePlayback(timeWindow: TimeWindow | null): TimePlayback {
  const isActive = useIsSceneActive();
  const filter = useVisibleAtomValue(filterAtom);
  const [cutoff, setCutoff] = useState<{ time: number; filter: Filter } | null>(null);
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const timeStep =
    timeWindow && cutoff?.filter === filter
      ? getNearestTimeStep(cutoff.time, timeWindow)
      : LAST_TIME_STEP;
  const isPlaying = isPlayRequested && timeStep < LAST_TIME_STEP;

  function setTimeStep(nextStep: number): void {
    const isCutOff = timeWindow !== null && nextStep < LAST_TIME_STEP;
    setCutoff(isCutOff ? { time: getStepTime(nextStep, timeWindow), filter } : null);
  }

  const advanceSteps = useEffectEvent((stepCount: number) => setTimeStep(timeStep + stepCount));
  useEffect(() => {
    if (!isPlaying || !isActive) return;
    // A slow frame skips steps, so playback has the same duration on any device.
    const startTime = Date.now();
    const timer = setInterval(
      () => advanceSteps(Math.round((Date.now() - startTime) / STEP_INTERVAL_MS)),
      STEP_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [timeStep, isPlaying, isActive]);

  return {
    timeStep,
    isPlaying,
    seekToStep(nextStep) {
      setIsPlayRequested(false);
      setTimeStep(Math.round(nextStep));
    },
    togglePlayback() {
      if (timeStep === LAST_TIME_STEP) setTimeStep(0);
      setIsPlayRequested(!isPlaying);
    },
  };
}
