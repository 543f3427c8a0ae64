import { Box } from '@/src/components/Box';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import type { TrackLocation } from '@/src/project/lookup';
import { useVariationStore } from '@/src/stores/projectHooks';
import {
  findKeepableSnapshot,
  MAX_SNAPSHOT_COUNT,
  type Variation,
} from '@/src/stores/variationStore';
import { getTrackColor } from '@/src/theme/trackColors';

import { StatusLine } from '../StatusLine';

import { describeVariation, findAutoBlockedReason, formatSnapshotAge } from './autoMessages';
import { EmptyGenerationCard, GenerationCard } from './GenerationCard';

interface GenerationListProps {
  location: TrackLocation;
  variation: Variation;
}

/** The last generations, with the latest always at the right. */
export function GenerationList({ location, variation }: GenerationListProps) {
  const { pattern, track, trackIndex } = location;
  const { haptics } = useControlEnvironment();
  const toggleHold = useVariationStore((state) => state.toggleHold);
  const { snapshots, heldSnapshotId } = variation;
  const blockedReason = findAutoBlockedReason(track, pattern);

  function handlePress(snapshotId: string) {
    toggleHold(track.id, snapshotId);
    haptics.playImpact();
  }

  return (
    <>
      <StatusLine isWarning={blockedReason !== undefined}>
        {blockedReason ?? describeVariation(variation)}
      </StatusLine>
      <Box flexGrow={1} flexDirection="row" gap="s">
        {Array.from({ length: MAX_SNAPSHOT_COUNT - snapshots.length }, (_, index) => (
          <EmptyGenerationCard key={index} />
        ))}
        {snapshots.map((snapshot, index) => (
          <GenerationCard
            key={snapshot.id}
            label={formatSnapshotAge(snapshots.length - 1 - index, variation)}
            steps={snapshot.steps.slice(0, track.length)}
            trackColor={getTrackColor(trackIndex)}
            isHeld={snapshot.id === heldSnapshotId}
            isKeepable={snapshot === findKeepableSnapshot(variation)}
            onPress={() => handlePress(snapshot.id)}
          />
        ))}
      </Box>
    </>
  );
}
