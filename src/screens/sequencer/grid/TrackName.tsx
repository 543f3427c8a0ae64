import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { useProjectNavigation } from '@/src/navigation/navigation';
import type { Track } from '@/src/project/trackSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

import { useGrid } from './gridContext';
import { GridText } from './GridText';
import { describeBadges, getTrackStatus, type TrackStatus } from './trackStatus';

export interface TrackNameProps {
  track: Track;
  trackIndex: number;
  isSelected: boolean;
  /** Whether the header has a line of its own above the cells. */
  isStacked: boolean;
}

function TrackStatusLine({ detailText, isAuto, isLocked, isSlotMissing }: TrackStatus) {
  const { isComfort } = useGrid().metrics;
  return (
    <Box flexDirection="row" alignItems="center" gap={isComfort ? 's' : 'xs'}>
      {detailText !== '' && (
        <GridText variant={isComfort ? 'footnote' : 'caption'} style={styles.shrinking}>
          {detailText}
        </GridText>
      )}
      {isAuto && (
        <Box flexShrink={1} flexDirection="row" alignItems="center" gap="xxs">
          <Icon name="mutate" size={11} color="accent" />
          <GridText variant="captionStrong" color="accent" style={styles.shrinking}>
            Auto
          </GridText>
        </Box>
      )}
      {isLocked && <Icon name="locked" size={12} color="secondaryText" />}
      {isSlotMissing && <Icon name="warning" size={14} color="warning" />}
    </Box>
  );
}

/** Selects the track and, unless the mutation panel is open, opens its settings. */
export function TrackName({ track, trackIndex, isSelected, isStacked }: TrackNameProps) {
  const { openScreen } = useProjectNavigation();
  const { metrics, stepCount, isPanelOpen, onSelectTrack } = useGrid();
  const mapping = useProjectStore((state) => state.project.activeMapping);
  const columnSize = metrics.isTablet ? 'medium' : 'narrow';
  const status = getTrackStatus(track, {
    mapping,
    stepCount,
    headerSize: isStacked ? 'full' : columnSize,
  });
  const badgeText = describeBadges(status);
  const hasStatus = status.detailText !== '' || badgeText !== '';
  // A name without a space would wrap in the middle of a word.
  const canWrap = !isStacked && track.name.includes(' ') && (metrics.isTablet || !hasStatus);
  const isLarge = metrics.isComfort || metrics.isTablet;

  function handlePress() {
    onSelectTrack(trackIndex);
    if (!isPanelOpen) openScreen({ screen: 'track', trackId: track.id });
  }

  return (
    <Touchable
      aria-label={isPanelOpen ? `Select ${track.name}` : `${track.name} settings`}
      aria-valuetext={badgeText}
      aria-selected={isSelected}
      onPress={handlePress}
      style={isStacked ? styles.line : styles.column}
    >
      <GridText
        variant={isLarge ? 'subheadStrong' : 'captionStrong'}
        color={track.muted ? 'secondaryText' : 'text'}
        numberOfLines={canWrap ? 2 : 1}
        style={[styles.shrinking, !isLarge && styles.smallName]}
      >
        {track.name}
      </GridText>
      {hasStatus && <TrackStatusLine {...status} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'center', paddingRight: 2 },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 2 },
  smallName: { fontSize: 12, letterSpacing: -0.2 },
  shrinking: { flexShrink: 1 },
});
