import { useEffect } from 'react';

import { Text } from '@/src/components/Text';
import { useGlassSurface } from '@/src/components/useGlassSurface';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { usePlaybackStore, useProjectStores } from '@/src/stores/projectHooks';

import { HoldArea } from './HoldArea';

/** Fill is active while the button is held. VoiceOver's double tap has no duration, so it toggles. */
export function FillButton({ width }: { width: number }) {
  const { haptics } = useControlEnvironment();
  const { playbackStore } = useProjectStores();
  const isFillActive = usePlaybackStore((state) => state.isFillActive);
  const setFillActive = usePlaybackStore((state) => state.setFillActive);
  const { surfaceStyle, glassLayer } = useGlassSurface({ isActive: isFillActive });

  // A rotation or a closed plugin window unmounts a held button without a release.
  useEffect(
    () => () => {
      if (playbackStore.getState().isFillActive) setFillActive(false);
    },
    [playbackStore, setFillActive],
  );

  function startFill() {
    setFillActive(true);
    haptics.playImpact();
  }

  return (
    <HoldArea
      aria-label="Fill"
      accessibilityHint="Plays the steps that have the Fill condition."
      aria-selected={isFillActive}
      onPressIn={startFill}
      onPressOut={() => setFillActive(false)}
      onAccessibilityTap={() => setFillActive(!isFillActive)}
      style={[surfaceStyle, { width }]}
    >
      {glassLayer}
      <Text variant="subheadStrong" color={isFillActive ? 'onAccent' : 'accent'}>
        Fill
      </Text>
    </HoldArea>
  );
}
