import { buildTrack } from '@/dev/fixtures/buildProject';
import { GENERAL_MIDI_KIT } from '@/src/mapping/bundledMappings';

import { enterFixedMode, enterMappingMode, enterScaleMode, leaveScaleMode } from './noteModeEdits';

it('fixes the note that the mapping slot played', () => {
  const track = buildTrack({ mappingSlot: 1, note: 60 });

  enterFixedMode(track, GENERAL_MIDI_KIT);

  expect(track).toMatchObject({ noteMode: 'fixed', note: 38 });
});

it.each([
  ['the earlier slot', { mappingSlot: 3, note: 38 }, 3],
  ['the slot with the same note', { mappingSlot: null, note: 38 }, 1],
  ['the first slot if none has the note', { mappingSlot: null, note: 100 }, 0],
])('enters mapping mode on %s', (_, fields, expectedSlot) => {
  const track = buildTrack({ noteMode: 'fixed', ...fields });

  enterMappingMode(track, GENERAL_MIDI_KIT);

  expect(track).toMatchObject({ noteMode: 'mapping', mappingSlot: expectedSlot });
});

it.each([
  { noteMode: 'fixed', note: 60 },
  { noteMode: 'mapping', mappingSlot: 2 },
])('returns from scale mode to $noteMode mode', (noteSource) => {
  const track = buildTrack(noteSource);
  enterScaleMode(track, GENERAL_MIDI_KIT);

  leaveScaleMode(track, GENERAL_MIDI_KIT);

  expect(track).toMatchObject(noteSource);
});
