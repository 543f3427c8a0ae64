import { useState } from 'react';

import { EmptyState } from '@/src/components/EmptyState';
import { ScreenScrollView } from '@/src/components/Screen';
import { getElement } from '@/src/project/getElement';
import { findTrackLocation } from '@/src/project/lookup';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { formatCount } from '@/src/screens/shared/textFormat';
import { UndoButton } from '@/src/screens/shared/UndoButton';
import { useProjectStore } from '@/src/stores/projectHooks';

import { RandomizerLayout } from './RandomizerLayout';
import { TrackList } from './TrackList';

/** Stays on the pattern of `trackId`, whichever one plays, and starts with that track selected. */
export function RandomizerScreen({ trackId }: { trackId: string }) {
  const pattern = useProjectStore((state) => findTrackLocation(state.project, trackId)?.pattern);
  const [selectedTrackId, setSelectedTrackId] = useState(trackId);

  if (pattern === undefined) {
    return (
      <ProjectScreen title="Randomizer">
        <ScreenScrollView>
          <EmptyState
            icon="random"
            title="Track deleted"
            message="Go back to choose another track."
          />
        </ScreenScrollView>
      </ProjectScreen>
    );
  }

  const { tracks, slot } = pattern;
  const track = tracks.find(({ id }) => id === selectedTrackId) ?? getElement(tracks, 0);
  return (
    <ProjectScreen
      title="Randomizer"
      subtitle={`Pattern ${slot} · ${formatCount(tracks.length, 'track')}`}
      actions={<UndoButton slot={slot} />}
    >
      <RandomizerLayout
        pattern={pattern}
        track={track}
        trackList={
          <TrackList pattern={pattern} selectedTrackId={track.id} onSelect={setSelectedTrackId} />
        }
      />
    </ProjectScreen>
  );
}
