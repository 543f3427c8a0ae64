import { getDrumRole } from './drumRole';

it.each([
  ['Kick 2', 'kick'],
  ['Bass Drum', 'kick'],
  ['SD', 'snare'],
  ['Hand Clap', 'clap'],
  ['Closed Hat', 'hat'],
  ['HiHat', 'hat'],
  ['Ride', 'hat'],
  ['Open Hat', 'openHat'],
  ['Hi-Hat Open', 'openHat'],
  ['Open HH', 'openHat'],
  ['Crash', 'crash'],
  ['Bass Tom', 'other'],
])('infers from the label %p the role %s', (label, expectedRole) => {
  const mapping = { name: 'Kit', slots: [{ label, note: 36 }] };

  expect(getDrumRole({ noteMode: 'mapping', note: 36, mappingSlot: 0 }, mapping)).toBe(
    expectedRole,
  );
});

it.each([
  ['fixed', 38, 'snare'],
  ['fixed', 46, 'openHat'],
  ['fixed', 60, 'other'],
  ['scale', 36, 'melody'],
])('infers for a %s track with note %i the role %s', (noteMode, note, expectedRole) => {
  expect(getDrumRole({ noteMode, note, mappingSlot: null }, null)).toBe(expectedRole);
});
