import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { isAutoMutating } from '@/src/mutation/generations';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { isMappingSlotMissing } from '@/src/project/trackNote';
import type { Track } from '@/src/project/trackSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

import { useGrid } from './gridContext';
import { GridText } from './GridText';
import { describeTrackBadges, formatMainTrackDetail, formatTrackDetails } from './trackDetails';

interface TrackNameProps {
  track: Track;
  trackIndex: number;
  isSelected: boolean;
  /** Puts the details beside the name instead of below it. */
  isStacked: boolean;
}

function TrackStatus({ track, isStacked }: Pick<TrackNameProps, 'track' | 'isStacked'>) {
  const { metrics, stepCount } = useGrid();
  const mapping = useProjectStore((state) => state.project.activeMapping);
  const isAuto = isAutoMutating(track);

  function getDetailText(): string {
    if (isStacked) return formatTrackDetails(track, mapping, stepCount);
    const mainDetail = formatMainTrackDetail(track, stepCount);
    if (metrics.isTablet) return mainDetail || formatTrackDetails(track, mapping, stepCount);
    return isAuto ? '' : mainDetail;
  }

  const detailText = getDetailText();
  return (
    <View style={[styles.status, (isStacked || metrics.isTablet) && styles.spaciousStatus]}>
      {detailText !== '' && (
        <GridText variant={metrics.isComfort ? 'footnote' : 'caption'} style={styles.shrinking}>
          {detailText}
        </GridText>
      )}
      {isAuto && (
        <View style={styles.status}>
          <Icon name="mutate" size={11} color="accent" />
          <GridText variant="captionStrong" color="accent">
            Auto
          </GridText>
        </View>
      )}
      {track.randomLocked && <Icon name="locked" size={12} color="secondaryText" />}
      {isMappingSlotMissing(track, mapping) && <Icon name="warning" size={14} color="warning" />}
    </View>
  );
}

/** Selects the track and, unless the mutation panel is open, opens its settings. */
export function TrackName({ track, trackIndex, isSelected, isStacked }: TrackNameProps) {
  const { openScreen } = useProjectNavigation();
  const { metrics, isPanelOpen, onSelectTrack } = useGrid();
  const badges = useProjectStore(({ project }) =>
    describeTrackBadges(track, project.activeMapping),
  );
  const isLarge = metrics.isComfort || metrics.isTablet;

  function handlePress() {
    onSelectTrack(trackIndex);
    if (!isPanelOpen) openScreen({ screen: 'track', trackId: track.id });
  }

  return (
    <Touchable
      aria-label={isPanelOpen ? `Select ${track.name}` : `${track.name} settings`}
      aria-valuetext={badges}
      aria-selected={isSelected}
      onPress={handlePress}
      style={[styles.button, isStacked && styles.stackedButton]}
    >
      <GridText
        variant={isLarge ? 'subheadStrong' : 'captionStrong'}
        color={track.muted ? 'secondaryText' : 'text'}
        style={[styles.shrinking, !isLarge && styles.smallName]}
      >
        {track.name}
      </GridText>
      <TrackStatus track={track} isStacked={isStacked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', paddingRight: 2 },
  stackedButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
  },
  smallName: { fontSize: 12, letterSpacing: -0.2 },
  shrinking: { flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  spaciousStatus: { gap: 6 },
});
