import { activateMapping } from '@/src/project/mappingEdits';
import { listHitNotes, openPlayer, playProject } from '@/test/playback';

const KICK_SLOT = { label: 'Kick', note: 60 };

/** Plays the first of two kicks through an active user preset. */
function playWithUserPreset() {
  const player = openPlayer({ tracks: [{ hits: 'xx' }] });
  const mappings = player.mappingStore.getState();
  const preset = mappings.addPreset({ name: 'Kit', slots: [KICK_SLOT] });
  player.editProject((draft) => activateMapping(draft, preset));
  player.play();
  player.advanceTime(50);
  return { player, mappings, preset };
}

it('plays an edit of the active preset from the next step', () => {
  const { player, mappings, preset } = playWithUserPreset();

  mappings.updatePreset({ ...preset, slots: [{ label: 'Kick', note: 61 }] });
  player.advanceTime(200);

  expect(listHitNotes(player.events)).toEqual([60, 61]);
});

it('moves a track with its label when the active preset is reordered', () => {
  const { player, mappings, preset } = playWithUserPreset();

  mappings.updatePreset({ ...preset, slots: [{ label: 'Snare', note: 62 }, KICK_SLOT] });
  player.advanceTime(200);

  expect(listHitNotes(player.events)).toEqual([60, 60]);
});

it('plays its copy of the mapping after the preset is deleted', () => {
  const { player, mappings, preset } = playWithUserPreset();

  mappings.deletePreset(preset.id);
  player.advanceTime(200);

  expect(listHitNotes(player.events)).toEqual([60, 60]);
});

it('is not edited when another preset changes', () => {
  const { player, mappings } = playWithUserPreset();
  const project = player.getProject();

  mappings.addPreset({ name: 'Other', slots: [KICK_SLOT] });

  expect(player.getProject()).toBe(project);
});

it('replaces an outdated copy of the mapping on opening', () => {
  const activeMapping = { name: 'General MIDI Kit', slots: [KICK_SLOT] };

  const { events } = playProject({ activeMapping, tracks: [{ hits: 'x' }] }, 125);

  expect(listHitNotes(events)).toEqual([36]);
});

describe('a document without a copy of its mapping', () => {
  const spec = { activeMapping: null, tracks: [{ name: 'Kick', mappingSlot: 1, hits: 'x' }] };

  it('plays the slots that it stores', () => {
    expect(listHitNotes(playProject(spec, 125).events)).toEqual([38]);
  });

  it('is not edited by opening', () => {
    expect(openPlayer(spec).projectStore.getState().editCount).toBe(0);
  });
});
