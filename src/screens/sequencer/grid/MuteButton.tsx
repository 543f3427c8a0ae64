import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import type { Track } from '@/src/project/trackSchema';
import { useProjectStore } from '@/src/stores/projectHooks';
import { useAppTheme } from '@/src/theme/theme';
import { applyOpacity, getTrackColor } from '@/src/theme/trackColors';

import { useGrid } from './gridContext';

const TINT_OPACITY = 0.18;

export function MuteButton({ track, trackIndex }: { track: Track; trackIndex: number }) {
  const { colors } = useAppTheme();
  const { haptics } = useControlEnvironment();
  const { isComfort, isTablet } = useGrid().metrics;
  const editTrack = useProjectStore((state) => state.editTrack);
  const isLarge = isComfort || isTablet;
  const trackColor = getTrackColor(trackIndex);
  const backgroundColor = track.muted ? colors.control : applyOpacity(trackColor, TINT_OPACITY);

  function toggleMute() {
    editTrack(track.id, (draft) => (draft.muted = !draft.muted));
    haptics.playImpact();
  }

  return (
    <Touchable
      aria-label={`${track.muted ? 'Unmute' : 'Mute'} ${track.name}`}
      onPress={toggleMute}
      style={styles.target}
    >
      <View style={[styles.face, isLarge && styles.largeFace, { backgroundColor }]}>
        <Icon
          name={track.muted ? 'muted' : 'unmuted'}
          size={isLarge ? 19 : 16}
          tintColor={track.muted ? colors.secondaryText : trackColor}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  face: {
    width: 26,
    height: 32,
    marginLeft: 1,
    marginRight: 4,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeFace: { width: 42, marginLeft: 2, marginRight: 10 },
});
