import { useEffect } from 'react';
import { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/src/theme/theme';

interface EntranceOptions {
  initialScale?: number;
  initialOffsetY?: number;
}

/** Returns a style that fades and springs in on mount, or appears at once under Reduce Motion. */
export function useEntranceStyle({ initialScale = 1, initialOffsetY = 0 }: EntranceOptions = {}) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, SPRING)), [progress]);
  return useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [initialOffsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));
}
