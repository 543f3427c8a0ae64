import { memo } from 'react';

import { Box } from '@/src/components/Box';
import { getPattern } from '@/src/project/lookup';
import type { Step, Track } from '@/src/project/trackSchema';
import { useMutationStore, useProjectStore, useShownSteps } from '@/src/stores/projectHooks';
import { getTrackColor } from '@/src/theme/trackColors';

import { CellRow } from './CellRow';
import { useGrid } from './gridContext';
import { PitchRows } from './PitchRows';
import { TrackHeader } from './TrackHeader';

interface TrackRowProps {
  slot: number;
  trackIndex: number;
  isSelected: boolean;
  /** Whether the track shows pitch rows if it is a scale track. */
  isExpanded: boolean;
  onExpandedChange: (trackId: string, isExpanded: boolean) => void;
}

/** Returns the steps that added and removed hits are marked against. */
function useReferenceSteps(track: Track, shownSteps: Step[]): Step[] {
  const { isPanelOpen } = useGrid();
  const baselineSteps = useMutationStore((state) =>
    isPanelOpen ? state.baselines[track.id] : undefined,
  );
  const isGenerationShown = shownSteps !== track.steps;
  return isGenerationShown ? track.steps : (baselineSteps ?? track.steps);
}

function TrackRowContent(props: TrackRowProps & { track: Track }) {
  const { track, trackIndex, isSelected, isExpanded, onExpandedChange } = props;
  const { metrics } = useGrid();
  const steps = useShownSteps(track);
  const referenceSteps = useReferenceSteps(track, steps);
  const content = { track, steps, referenceSteps, trackColor: getTrackColor(trackIndex) };
  const hasPitchRows = track.noteMode === 'scale' && isExpanded;
  const isStacked = metrics.isComfort || hasPitchRows;

  return (
    <Box
      flexDirection={isStacked ? 'column' : 'row'}
      backgroundColor={isSelected ? 'accentTint' : 'transparent'}
      style={{ paddingHorizontal: metrics.margin }}
    >
      <TrackHeader
        track={track}
        trackIndex={trackIndex}
        isSelected={isSelected}
        isStacked={isStacked}
        isExpanded={isExpanded}
        onToggleExpanded={() => onExpandedChange(track.id, !isExpanded)}
      />
      {hasPitchRows ? (
        <PitchRows key={`${track.id} ${track.scaleType}`} {...content} />
      ) : (
        <CellRow
          {...content}
          degree={null}
          width={metrics.cellsWidth}
          cellHeight={metrics.cellHeight}
          rowGap={metrics.rowGap}
        />
      )}
    </Box>
  );
}

/** Subscribes to its own track, so that an edit renders no other row. */
export const TrackRow = memo(function TrackRow(props: TrackRowProps) {
  const track = useProjectStore(
    ({ project }) => getPattern(project, props.slot).tracks[props.trackIndex],
  );
  return track && <TrackRowContent {...props} track={track} />;
});
