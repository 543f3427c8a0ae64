import * as fc from 'fast-check';

import { MAX_TRACK_COUNT, RANGES } from '@/src/project/limits';
import { getPattern } from '@/src/project/lookup';
import { CLOCK_DIVIDERS, SWING_GRIDS } from '@/src/project/options';
import { copyPatternToSlot, selectSlot, setStepCount } from '@/src/project/patternEdits';
import { addSongEntry, isSongFull, moveSongEntry, removeSongEntry } from '@/src/project/songEdits';
import { addTrack, deleteTrack } from '@/src/project/trackEdits';

/**
 * Generates lists of `[actionName, value]` for a table of actions. Each action derives its
 * parameters from the non-negative integer `value`, so every list is valid in every state.
 */
export function createActionsArbitrary(actionTable, maxLength) {
  const action = fc.tuple(fc.constantFrom(...Object.keys(actionTable)), fc.nat(9999));
  return fc.noBias(fc.array(action, { maxLength, size: 'max' }));
}

export function pickElement(elements, value) {
  return elements[value % elements.length];
}

function pickInteger({ min, max }, value) {
  return min + (value % (max - min + 1));
}

function getShownPattern({ projectStore, playbackStore }) {
  const { project } = projectStore.getState();
  return getPattern(project, playbackStore.getState().playingSlot ?? project.activeSlot);
}

function pickTrack(stores, value) {
  return pickElement(getShownPattern(stores).tracks, value);
}

function createEditAction(recipe) {
  return (stores, value) =>
    stores.projectStore.getState().editProject((project, createId) => {
      const pattern = getPattern(project, getShownPattern(stores).slot);
      const track = pickElement(pattern.tracks, value);
      const { slot } = pickElement(project.patterns, value);
      recipe({ project, song: project.song, pattern, track, slot, value, createId });
    });
}

/** Each table maps a name to an action `(projectStores, value) => void`. */
export const TRANSPORT_ACTIONS = {
  setTempo: ({ playbackStore }, value) =>
    playbackStore.getState().setTempo(pickInteger(RANGES.tempo, value)),
  setFillActive: ({ playbackStore }, value) =>
    playbackStore.getState().setFillActive(value % 2 === 1),
};

export const SWING_ACTIONS = {
  setSwing: createEditAction(({ pattern, value }) => {
    pattern.swing = pickInteger(RANGES.swing, value);
    pattern.swingGrid = pickElement(SWING_GRIDS, value);
  }),
};

export const SWITCH_ACTIONS = {
  selectSlot: createEditAction(({ project, slot, createId }) =>
    selectSlot(project, slot, createId),
  ),
  toggleSongMode: createEditAction(({ song }) => (song.enabled = !song.enabled)),
  moveEntry: createEditAction(({ song, value }) => moveSongEntry(song, value % 3, 0)),
  deleteEntry: createEditAction(({ song, value }) => {
    if (song.entries.length > 0) removeSongEntry(song, pickElement(song.entries, value).id);
  }),
  addEntry: createEditAction(({ project, song, slot, createId }) => {
    if (!isSongFull(song)) addSongEntry(project, slot, createId);
  }),
  editEntry: createEditAction(({ song, slot, value }) => {
    const entry = pickElement(song.entries, value);
    if (entry !== undefined) Object.assign(entry, { patternSlot: slot, repeats: 1 + (value % 4) });
  }),
};

export const STRUCTURE_ACTIONS = {
  setStepCount: createEditAction(({ pattern, value }) => setStepCount(pattern, 2 + (value % 7))),
  setDivider: createEditAction(({ pattern, value }) => {
    pattern.clockDivider = pickElement(CLOCK_DIVIDERS, value);
  }),
};

export const PROJECT_ACTIONS = {
  ...TRANSPORT_ACTIONS,
  ...SWING_ACTIONS,
  ...SWITCH_ACTIONS,
  ...STRUCTURE_ACTIONS,
  restartPlayback({ playbackStore }) {
    playbackStore.getState().stop();
    playbackStore.getState().play();
  },
  toggleInstantSwitch: createEditAction(
    ({ project }) => (project.instantSwitch = !project.instantSwitch),
  ),
  toggleLoop: createEditAction(({ song }) => (song.loop = !song.loop)),
  overwritePattern: createEditAction(({ project, pattern, slot, createId }) =>
    copyPatternToSlot(project, getPattern(project, slot), pattern.slot, createId),
  ),
  addTrack: createEditAction(({ project, pattern, createId }) => {
    if (pattern.tracks.length < MAX_TRACK_COUNT) addTrack(project, pattern.slot, createId);
  }),
  deleteTrack: createEditAction(({ project, pattern, track }) => {
    if (pattern.tracks.length > 1) deleteTrack(project, track.id);
  }),
  toggleMute: createEditAction(({ track }) => (track.muted = !track.muted)),
  setChannel: createEditAction(
    ({ track, value }) => (track.channel = pickInteger(RANGES.channel, value)),
  ),
  setLength: createEditAction(
    ({ pattern, track, value }) => (track.length = 1 + (value % pattern.stepCount)),
  ),
  editStep(stores, value) {
    const { id, length } = pickTrack(stores, value);
    const fields = { on: value % 5 > 0, ratchet: pickInteger(RANGES.ratchet, value) };
    stores.stepEditor.editStep(id, value % length, (step) => Object.assign(step, fields));
  },
  mutateTrack: (stores, value) =>
    stores.mutationStore.getState().mutateTrack(pickTrack(stores, value).id),
  randomizePattern: (stores) =>
    stores.mutationStore.getState().randomizePattern(getShownPattern(stores).slot),
  undoMutation: ({ mutationStore }) => mutationStore.getState().undoMutation(),
};
