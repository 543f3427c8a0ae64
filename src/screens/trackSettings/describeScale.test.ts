import { describeScale } from './describeScale';

it('lists one octave of the scale', () => {
  expect(describeScale({ scaleRoot: 2, scaleType: 'minor', octave: 3 })).toBe(
    'D3 E3 F3 G3 A3 B♭3 C4',
  );
});

it('ends the list at note 127', () => {
  expect(describeScale({ scaleRoot: 11, scaleType: 'pentatonicMinor', octave: 8 })).toBe(
    'B8 D9 E9 F♯9. Higher notes are beyond MIDI’s range and stay silent.',
  );
});
