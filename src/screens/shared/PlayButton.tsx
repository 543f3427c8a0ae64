import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/src/components/Touchable';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { usePlaybackStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET, useAppTheme } from '@/src/theme/theme';

const PLAY_GLYPH = 'M18.5 16 28.5 22 18.5 28Z';
const STOP_GLYPH = 'M17 17H27V27H17Z';

/** Play/Stop. It renders nothing while a host owns the transport. */
export function PlayButton({ size = TOUCH_TARGET }: { size?: number }) {
  const { colors } = useAppTheme();
  const { haptics } = useControlEnvironment();
  const isHostClock = usePlaybackStore((state) => state.clockKind === 'host');
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const togglePlayback = usePlaybackStore((state) => (state.isPlaying ? state.stop : state.play));
  if (isHostClock) return null;

  function handlePress() {
    togglePlayback();
    haptics.playImpact();
  }

  return (
    <Touchable
      aria-label={isPlaying ? 'Stop' : 'Play'}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Path
          d={isPlaying ? STOP_GLYPH : PLAY_GLYPH}
          fill={colors.onAccent}
          stroke={colors.onAccent}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: 999 } });
