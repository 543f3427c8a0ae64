import { Box } from '@/src/components/Box';
import { Slider } from '@/src/components/Slider';
import { Switch } from '@/src/components/Switch';
import { Text } from '@/src/components/Text';
import { addCcLane, canAddCcLane } from '@/src/project/ccLanes';
import { RANGES } from '@/src/project/limits';
import type { Track } from '@/src/project/trackSchema';
import { LIMIT_MESSAGES } from '@/src/screens/shared/limitMessages';
import { useProjectStore } from '@/src/stores/projectHooks';

import type { Lane } from './lanes';
import { findLaneSettings, updateLaneSettings } from './laneSettings';

/** The depth and switch of a lane. For a locked CC number without a CC lane, the switch adds one. */
export function DepthRow({ track, lane }: { track: Track; lane: Lane }) {
  const editTrack = useProjectStore((state) => state.editTrack);
  const settings = findLaneSettings(track, lane.id);
  const canEnable = settings !== undefined || canAddCcLane(track);

  function setDepth(depth: number) {
    editTrack(track.id, (draft) => updateLaneSettings(draft, lane.id, { depth }));
  }

  function setEnabled(enabled: boolean) {
    editTrack(track.id, (draft) => {
      if (typeof lane.id === 'number') addCcLane(draft, lane.id);
      updateLaneSettings(draft, lane.id, { enabled });
    });
  }

  return (
    <Box flexDirection="row" alignItems="center" gap="m">
      <Text variant="subhead" aria-hidden>
        {settings ? 'Depth' : `Mutate ${lane.label}`}
      </Text>
      <Box flex={1}>
        {settings && (
          <Slider
            label={`${lane.label} depth`}
            unit="%"
            range={RANGES.depth}
            value={settings.depth}
            onChange={setDepth}
          />
        )}
      </Box>
      <Switch
        label={`Mutate ${lane.label}`}
        value={settings?.enabled ?? false}
        disabledReason={canEnable ? undefined : LIMIT_MESSAGES.ccLanes}
        onChange={setEnabled}
      />
    </Box>
  );
}
