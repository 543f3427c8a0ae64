import { getTrackLocation } from '@/src/project/lookup';
import { findShownSteps } from '@/src/stores/variationStore';

import { getRunTimeMs, openPlayer } from '../playback';
import { isNoteOn } from '../sentEvents';

/** The first track of the first pattern, which the getters below default to. */
export const TRACK_ID = 'track-1-0';

/** At 120 BPM with 16 sixteenths. */
const STEP_MS = 125;
export const BAR_MS = 2000;

/** Opens the project in `projectSpec`, with the actions and getters that mutation involves. */
export function openTracks(projectSpec) {
  const player = openPlayer(projectSpec);
  const { mutationStore, variationStore, events, getProject } = player;
  const { baselines, undoRecord, ...mutationActions } = mutationStore.getState();
  const getTrack = (trackId = TRACK_ID) => getTrackLocation(getProject(), trackId).track;
  const getVariation = () => variationStore.getState().variations[TRACK_ID];

  /** Returns, for each step of a zero-based bar, `data2` of the event sent exactly on it, or 0. */
  function getSentValues(barIndex, isMatch) {
    const matches = events.filter(isMatch);
    const values = new Map(matches.map((event) => [getRunTimeMs(event) / STEP_MS, event.data2]));
    return Array.from({ length: 16 }, (_, stepIndex) => values.get(16 * barIndex + stepIndex) ?? 0);
  }

  return {
    ...player,
    ...mutationActions,
    ...player.stepEditor,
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

/** Like `openTracks`, but has sent exactly the first `durationMs` and is still playing. */
export function playTracks(projectSpec, durationMs) {
  const app = openTracks(projectSpec);
  app.play();
  app.advanceTime(durationMs);
  return app;
}
