import { StyleSheet } from 'react-native';

import { Button } from '@/src/components/Button';
import { useOverlayPresenter } from '@/src/components/overlays/OverlayHost';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import type { Track } from '@/src/project/trackSchema';
import { useMutationStore, useProjectStore, useVariationStore } from '@/src/stores/projectHooks';
import { findKeepableSnapshot } from '@/src/stores/variationStore';

import { getNoVariationReason } from './autoMessages';
import { AutoOptionsDialog, type AutoOptions } from './AutoOptionsDialog';

export function AutoOptionsButton({ track }: { track: Track }) {
  const presentOverlay = useOverlayPresenter();
  const editTrack = useProjectStore((state) => state.editTrack);

  async function editOptions() {
    const options = await presentOverlay<AutoOptions>((close) => (
      <AutoOptionsDialog initialOptions={track.mutation.auto} onClose={close} />
    ));
    if (options === null) return;
    editTrack(track.id, (draft) => Object.assign(draft.mutation.auto, options));
  }

  return (
    <Button
      label="Options"
      icon="options"
      variant="tinted"
      style={styles.optionsButton}
      onPress={() => void editOptions()}
    />
  );
}

export function KeepVariationButton({ track }: { track: Track }) {
  const { haptics } = useControlEnvironment();
  const keepVariation = useMutationStore((state) => state.keepVariation);
  const canKeep = useVariationStore(
    (state) => findKeepableSnapshot(state.variations[track.id]) !== undefined,
  );

  function handlePress() {
    keepVariation(track.id);
    haptics.playImpact();
  }

  return (
    <Button
      label="Keep variation"
      icon="check"
      isFlexible
      disabledReason={canKeep ? undefined : getNoVariationReason(track)}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ optionsButton: { flexGrow: 1 } });
