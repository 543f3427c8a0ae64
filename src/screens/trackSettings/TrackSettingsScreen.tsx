import { useShallow } from 'zustand/react/shallow';

import { Box } from '@/src/components/Box';
import { EmptyState } from '@/src/components/EmptyState';
import { ScreenScrollView } from '@/src/components/Screen';
import { StepStrip } from '@/src/components/steps/StepStrip';
import { findTrackLocation, type TrackLocation } from '@/src/project/lookup';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { useProjectStore, useShownSteps } from '@/src/stores/projectHooks';
import { getTrackColor } from '@/src/theme/trackColors';

import { GeneralSection } from './GeneralSection';
import { NoteSourceSection } from './NoteSourceSection';
import { TrackActions } from './TrackActions';

function TrackPreview({ pattern, track, trackIndex }: TrackLocation) {
  return (
    <Box padding="m" borderRadius="card" backgroundColor="card">
      <StepStrip
        steps={useShownSteps(track)}
        length={track.length}
        stepCount={pattern.stepCount}
        meter={pattern}
        trackColor={getTrackColor(trackIndex)}
        height={34}
      />
    </Box>
  );
}

export function TrackSettingsScreen({ trackId }: { trackId: string }) {
  const location = useProjectStore(
    useShallow((state) => findTrackLocation(state.project, trackId)),
  );

  if (location === undefined) {
    return (
      <ProjectScreen title="Track">
        <ScreenScrollView>
          <EmptyState
            icon="delete"
            title="Track deleted"
            message="Go back to choose another track."
          />
        </ScreenScrollView>
      </ProjectScreen>
    );
  }

  const { pattern, track, trackIndex } = location;
  return (
    <ProjectScreen title={`Track ${trackIndex + 1}`} subtitle={`Pattern ${pattern.slot}`}>
      <ScreenScrollView>
        <TrackPreview {...location} />
        <GeneralSection track={track} stepCount={pattern.stepCount} />
        <NoteSourceSection track={track} />
        <TrackActions track={track} pattern={pattern} />
      </ScreenScrollView>
    </ProjectScreen>
  );
}
