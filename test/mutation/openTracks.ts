import { LOOK_AHEAD_NS, NANOSECONDS_PER_MS } from '@/dev/fakes/simulatedCore';
import { buildProject } from '@/dev/fixtures/buildProject';
import { openProject } from '@/dev/fixtures/openProject';
import { getTrackLocation } from '@/src/project/lookup';
import { findShownSteps } from '@/src/stores/variationStore';

import { isNoteOn, recordEvents } from '../sentEvents';

/** The first track of the first pattern, which the getters below default to. */
export const TRACK_ID = 'track-1-0';

/** At 120 BPM with 16 sixteenths. */
const STEP_MS = 125;
export const BAR_MS = 2000;

function getElapsedStepCount(event) {
  return (event.timestampHostTicks - LOOK_AHEAD_NS) / NANOSECONDS_PER_MS / STEP_MS;
}

/** Opens the project in `projectSpec`, and returns the actions and getters that mutation involves. */
export function openTracks(projectSpec) {
  const stores = openProject(buildProject(projectSpec));
  const { projectStore, playbackStore, mutationStore, variationStore, services } = stores;
  const { baselines, undoRecord, ...mutationActions } = mutationStore.getState();
  const { editProject, editPattern, editTrack } = projectStore.getState();
  const { play, stop } = playbackStore.getState();
  const events = recordEvents(services.core);
  const getProject = () => projectStore.getState().project;
  const getTrack = (trackId = TRACK_ID) => getTrackLocation(getProject(), trackId).track;
  const getVariation = () => variationStore.getState().variations[TRACK_ID];

  /** Returns, for each step of a zero-based bar, `data2` of the event sent exactly on it, or 0. */
  function getSentValues(barIndex, isMatch) {
    const matches = events.filter(isMatch);
    const values = new Map(matches.map((event) => [getElapsedStepCount(event), event.data2]));
    return Array.from({ length: 16 }, (_, stepIndex) => values.get(16 * barIndex + stepIndex) ?? 0);
  }

  return {
    ...mutationActions,
    ...stores.stepEditor,
    editProject,
    editPattern,
    editTrack,
    play,
    stop,
    advanceTime: services.core.advanceTime,
    getProject,
    getTrack,
    getVariation,
    getSteps: (trackId = TRACK_ID) => getTrack(trackId).steps,
    getUndoPatternId: () => mutationStore.getState().undoRecord?.patternId,
    getShownSteps: () => findShownSteps(getVariation()),
    toggleHold: (snapshot) => variationStore.getState().toggleHold(TRACK_ID, snapshot.id),
    getSentVelocities: (barIndex) => getSentValues(barIndex, isNoteOn),
    getSentCcValues: (barIndex) => getSentValues(barIndex, ({ status }) => status === 0xb9),
    getSentTriggers: (barIndex) =>
      getSentValues(barIndex, isNoteOn)
        .map((velocity) => (velocity > 0 ? 'x' : '.'))
        .join(''),
  };
}
