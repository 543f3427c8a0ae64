import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Text } from '@/src/components/Text';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import type { TrackLocation } from '@/src/project/lookup';
import { useVariationStore } from '@/src/stores/projectHooks';
import {
  findKeepableSnapshot,
  MAX_SNAPSHOT_COUNT,
  type Variation,
} from '@/src/stores/variationStore';

import { StatusLine } from '../StatusLine';

import { findAutoBlockedReason, formatSnapshotAge } from './autoMessages';
import { CARD_MARGIN, GenerationCard } from './GenerationCard';

const STOPPED_MESSAGE = 'Not playing. Keep one of these, or play for more.';

interface GenerationListProps {
  location: TrackLocation;
  variation: Variation;
}

/** The last generations, with the latest always at the right. */
export function GenerationList({ location, variation }: GenerationListProps) {
  const { pattern, track } = location;
  const { haptics } = useControlEnvironment();
  const toggleHold = useVariationStore((state) => state.toggleHold);
  const { snapshots, heldSnapshotId, isSounding } = variation;
  const blockedReason = findAutoBlockedReason(track, pattern);
  const status = blockedReason ?? (isSounding ? undefined : STOPPED_MESSAGE);

  function handlePress(snapshotId: string) {
    toggleHold(track.id, snapshotId);
    haptics.playImpact();
  }

  return (
    <Box flexGrow={1} paddingBottom={status === undefined ? 's' : 'none'}>
      <Box flexGrow={1} flexDirection="row" style={styles.cards}>
        {snapshots.length < MAX_SNAPSHOT_COUNT && (
          <Box flex={1} justifyContent="center" padding="xs">
            <Text variant="footnote" numberOfLines={2}>
              Tap one to hold it.
            </Text>
          </Box>
        )}
        {snapshots.map((snapshot, index) => (
          <GenerationCard
            key={snapshot.id}
            label={formatSnapshotAge(snapshots.length - 1 - index, variation)}
            location={location}
            steps={snapshot.steps}
            isHeld={snapshot.id === heldSnapshotId}
            isKeepable={snapshot === findKeepableSnapshot(variation)}
            onPress={() => handlePress(snapshot.id)}
          />
        ))}
      </Box>
      {status !== undefined && (
        <StatusLine isWarning={blockedReason !== undefined}>{status}</StatusLine>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ cards: { marginHorizontal: -CARD_MARGIN } });
