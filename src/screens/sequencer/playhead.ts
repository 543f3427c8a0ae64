import { createContext, useEffect, useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { useProjectStores } from '@/src/stores/projectHooks';

const IDLE_POSITION = -1;

/** Exceeds the longest bar, so that the next publication always arrives before the run ends. */
const RUN_SECONDS = 600;

const RUN_CONFIG = {
  duration: RUN_SECONDS * 1000,
  easing: Easing.linear,
  // The motion is the information, so Reduce Motion must not skip to its end.
  reduceMotion: ReduceMotion.Never,
};

/** Both values count from the start of the playing pattern, and are negative while nothing sounds. */
interface Playhead {
  /** Changes on every frame. */
  stepPosition: DerivedValue<number>;
  /** Changes once per step. */
  elapsedStepCount: DerivedValue<number>;
}

export const PlayheadContext = createContext<Playhead | null>(null);

export function usePlayhead(): Playhead {
  return useRequiredContext(PlayheadContext, 'PlayheadContext');
}

/** Returns a playhead that follows the clock on the UI thread and never causes a render. */
export function useClockPlayhead(): Playhead {
  const { playbackStore } = useProjectStores();
  const stepPosition = useSharedValue(IDLE_POSITION);
  const elapsedStepCount = useDerivedValue(() => Math.floor(stepPosition.get()));

  useEffect(() => {
    function syncWithClock() {
      const motion = playbackStore.getState().getPlayheadMotion();
      stepPosition.set(motion?.stepPosition ?? IDLE_POSITION);
      if (motion === null) return;
      const endPosition = motion.stepPosition + motion.stepsPerSecond * RUN_SECONDS;
      stepPosition.set(withTiming(endPosition, RUN_CONFIG));
    }
    syncWithClock();
    return playbackStore.subscribe(syncWithClock);
  }, [playbackStore, stepPosition]);

  return useMemo(() => ({ stepPosition, elapsedStepCount }), [stepPosition, elapsedStepCount]);
}
