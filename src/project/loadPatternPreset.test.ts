import { createSeededRandomSource } from '@/dev/fakes/fakeDevice';
import { buildProject } from '@/dev/fixtures/buildProject';
import { buildPatternPreset, STUDIO_RACK } from '@/dev/fixtures/userPresets';

import { loadPatternPreset } from './loadPatternPreset';

function loadIntoSlot2(preset, activeMapping = STUDIO_RACK) {
  const project = buildProject({ activeMapping });
  loadPatternPreset(project, preset, 2, createSeededRandomSource(1).createId);
  return project.patterns[1];
}

it('gives the pattern and its tracks fresh ids', () => {
  const pattern = loadIntoSlot2(buildPatternPreset('Beat'));

  expect(pattern).toMatchObject({ id: 'id-2', slot: 2, tracks: [{ id: 'id-1' }] });
});

it.each([
  [{ name: 'Kick', mappingSlot: 0 }, 1],
  [{ name: 'Cowbell', mappingSlot: 11 }, 11],
  [{ name: 'Kick', mappingSlot: 0, noteMode: 'fixed' }, 0],
])('points the track %j at mapping slot %i', (track, expected) => {
  const pattern = loadIntoSlot2(buildPatternPreset('Beat', { tracks: [track] }));

  expect(pattern.tracks[0].mappingSlot).toBe(expected);
});

it('keeps the mapping slots in a project without a mapping', () => {
  expect(loadIntoSlot2(buildPatternPreset('Beat'), null).tracks[0].mappingSlot).toBe(0);
});

it('does not mutate the preset', () => {
  const preset = buildPatternPreset('Beat');

  loadIntoSlot2(preset);

  expect(preset).toEqual(buildPatternPreset('Beat'));
});
