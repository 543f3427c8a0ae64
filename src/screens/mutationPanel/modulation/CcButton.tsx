import { Box } from '@/src/components/Box';
import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/iconTable';
import { useOverlayPresenter } from '@/src/components/overlays/OverlayHost';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { countCcLocks, findCcLane, removeCcLane, updateCcLane } from '@/src/project/ccLanes';
import { removeCcLock } from '@/src/project/stepEdits';
import type { CcLane, Track } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';
import { useProjectStore, useProjectStores } from '@/src/stores/projectHooks';

import { CcLaneDialog, type CcLaneDialogResult } from './CcLaneDialog';

interface TileButtonProps {
  /** The accessibility label. */
  label: string;
  icon: IconName;
  caption: string;
  onPress: () => void;
}

function TileButton({ label, icon, caption, onPress }: TileButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Box
        flexGrow={1}
        minWidth={56}
        alignItems="center"
        justifyContent="center"
        gap="xxs"
        paddingHorizontal="xs"
        borderRadius="pill"
        backgroundColor="accentTint"
      >
        <Icon name={icon} size={17} color="onAccentTint" />
        <Text variant="captionStrong" color="onAccentTint">
          {caption}
        </Text>
      </Box>
    </Touchable>
  );
}

function LaneOptionsButton({ trackId, ccLane }: { trackId: string; ccLane: CcLane }) {
  const presentOverlay = useOverlayPresenter();
  const editTrack = useProjectStore((state) => state.editTrack);
  const { cc, min, max } = ccLane;

  async function editLane() {
    const result = await presentOverlay<CcLaneDialogResult>((close) => (
      <CcLaneDialog ccLane={ccLane} onClose={close} />
    ));
    if (result === null) return;
    editTrack(trackId, (draft) =>
      result.action === 'save' ? updateCcLane(draft, cc, result.range) : removeCcLane(draft, cc),
    );
  }

  return (
    <TileButton
      label={`CC ${cc} lane options, ${min} to ${max}`}
      icon="options"
      caption={`${min}–${max}`}
      onPress={() => void editLane()}
    />
  );
}

function EraseLocksButton({ track, cc }: { track: Track; cc: number }) {
  const dialogs = useDialogs();
  const { stepEditor } = useProjectStores();

  async function eraseLocks() {
    const stepCountText = formatCount(countCcLocks(track, cc), 'step');
    const isConfirmed = await dialogs.confirmAction({
      title: `Erase CC ${cc}?`,
      message: `“${track.name}” loses its CC ${cc} value on ${stepCountText}. This can’t be undone.`,
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    stepEditor.editSteps(track.id, (draftSteps) => {
      for (const step of draftSteps) removeCcLock(step, cc);
    });
  }

  return (
    <TileButton
      label={`Erase CC ${cc}`}
      icon="clear"
      caption="Erase"
      onPress={() => void eraseLocks()}
    />
  );
}

/** Opens the options of the CC lane of `cc` or, where the track only locks `cc`, erases the locks. */
export function CcButton({ track, cc }: { track: Track; cc: number }) {
  const ccLane = findCcLane(track, cc);
  return ccLane === undefined ? (
    <EraseLocksButton track={track} cc={cc} />
  ) : (
    <LaneOptionsButton trackId={track.id} ccLane={ccLane} />
  );
}
