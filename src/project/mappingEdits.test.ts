import { buildProject } from '@/dev/fixtures/buildProject';

import { activateMapping } from './mappingEdits';
import { isMappingSlotMissing } from './trackNote';

const SLOTS = ['Snare', 'Kick', 'Tom', 'Tom'].map((label, index) => ({ label, note: 60 + index }));
const PRESET = { id: 'kit', name: 'Kit', slots: SLOTS, defaultChannel: 1 };

function activatePreset(trackSpec) {
  const project = buildProject({ patterns: [{}, { tracks: [trackSpec] }] });
  activateMapping(project, PRESET);
  return { project, track: project.patterns[1].tracks[0] };
}

it('stores the preset’s id and a copy of its mapping', () => {
  const { project } = activatePreset({});

  expect([project.activeMappingId, project.activeMapping]).toEqual([
    'kit',
    { name: 'Kit', slots: SLOTS },
  ]);
});

it.each([
  ['moves a track to the slot with its name', { name: 'Kick', mappingSlot: 0 }, 1],
  ['keeps the slot of a track with another name', { name: 'Boom', mappingSlot: 2 }, 2],
  ['keeps a track on the second of two equal labels', { name: 'Tom', mappingSlot: 3 }, 3],
  ['does not move a fixed track', { name: 'Kick', mappingSlot: 0, noteMode: 'fixed' }, 0],
])('%s', (_, trackSpec, expectedSlot) => {
  expect(activatePreset(trackSpec).track.mappingSlot).toBe(expectedSlot);
});

it.each([
  ['mapping', 3, false],
  ['mapping', 4, true],
  ['fixed', 4, false],
])('a %s track on slot index %i of 4 has a missing slot: %s', (noteMode, mappingSlot, expected) => {
  const { project, track } = activatePreset({ noteMode, mappingSlot });

  expect(isMappingSlotMissing(track, project.activeMapping)).toBe(expected);
});
