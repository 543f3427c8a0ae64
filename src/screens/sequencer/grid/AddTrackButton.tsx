import { StyleSheet } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { MAX_TRACK_COUNT } from '@/src/project/limits';
import { addTrack } from '@/src/project/trackEdits';
import { LIMIT_MESSAGES } from '@/src/screens/shared/limitMessages';
import { useProjectStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { useGrid } from './gridContext';

interface AddTrackButtonProps {
  slot: number;
  trackCount: number;
  onAdded: () => void;
}

export function AddTrackButton({ slot, trackCount, onAdded }: AddTrackButtonProps) {
  const { metrics } = useGrid();
  const editProject = useProjectStore((state) => state.editProject);

  function handlePress() {
    editProject((draft, createId) => addTrack(draft, slot, createId));
    onAdded();
  }

  return (
    <Touchable
      aria-label="Add track"
      disabledReason={trackCount >= MAX_TRACK_COUNT ? LIMIT_MESSAGES.tracks : undefined}
      onPress={handlePress}
      style={[styles.button, { marginHorizontal: metrics.margin }]}
    >
      <Icon name="add" size={20} color="accent" />
      <Text variant="subheadStrong" color="accent">
        Add track
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 4,
    paddingRight: 16,
  },
});
