import { LOOK_AHEAD_NS, NANOSECONDS_PER_MS } from '@/dev/fakes/simulatedCore';
import { buildProject } from '@/dev/fixtures/buildProject';
import { openProject } from '@/dev/fixtures/openProject';
import { selectSlot } from '@/src/project/patternEdits';

import { isNoteOn, recordEvents } from './sentEvents';

/** A `hits` string with a trigger on every step. */
export const ALL_HITS = 'x'.repeat(32);

/** Opens the project that `projectSpec` describes, and returns its stores, actions and output. */
export function openPlayer(projectSpec = {}, services = undefined) {
  const stores = openProject(buildProject(projectSpec), services);
  const { editProject, editPattern, editTrack } = stores.projectStore.getState();
  const { play, stop, setTempo, setFillActive } = stores.playbackStore.getState();
  return {
    ...stores,
    events: recordEvents(stores.services.core),
    advanceTime: stores.services.core.advanceTime,
    getStatus: stores.playbackStore.getState,
    getProject: () => stores.projectStore.getState().project,
    play,
    stop,
    setTempo,
    setFillActive,
    editProject,
    editPattern,
    editTrack,
    selectSlot: (slot) => editProject((draft, createId) => selectSlot(draft, slot, createId)),
  };
}

/** Returns a player that has sent exactly the first `durationMs` and is still playing. */
export function playProject(projectSpec, durationMs) {
  const player = openPlayer(projectSpec);
  player.play();
  player.advanceTime(durationMs);
  return player;
}

/** Returns the time of `event` from step 1 of a run that started when the player was opened. */
export function getRunTimeMs(event) {
  return (event.timestampHostTicks - LOOK_AHEAD_NS) / NANOSECONDS_PER_MS;
}

/** Returns the run time of each note-on. */
export function listHitTimesMs(events) {
  return events.filter(isNoteOn).map(getRunTimeMs);
}

/** Returns the note number of each note-on. */
export function listHitNotes(events) {
  return events.filter(isNoteOn).map(({ data1 }) => data1);
}

/** Returns the note number and run time of each note-on, such as "36@125". */
export function formatHits(events) {
  return events.filter(isNoteOn).map((event) => `${event.data1}@${getRunTimeMs(event)}`);
}
