import { formatNote, formatScale, formatScaleNote } from './noteNames';

it.each([
  [0, 'C-1'],
  [42, 'F♯2'],
  [59, 'B3'],
  [60, 'C4'],
  [127, 'G9'],
])('formats note %i as %s', (note, expected) => {
  expect(formatNote(note)).toBe(expected);
});

it.each([
  [4, 'major', 'E3 F♯3 G♯3 A3 B3 C♯4 D♯4'],
  [5, 'major', 'F3 G3 A3 B♭3 C4 D4 E4'],
  [2, 'minor', 'D3 E3 F3 G3 A3 B♭3 C4'],
  [0, 'dorian', 'C3 D3 E♭3 F3 G3 A3 B♭3'],
  [0, 'phrygian', 'C3 D♭3 E♭3 F3 G3 A♭3 B♭3'],
  [0, 'lydian', 'C3 D3 E3 F♯3 G3 A3 B3'],
  [0, 'mixolydian', 'C3 D3 E3 F3 G3 A3 B♭3'],
  [0, 'locrian', 'C3 D♭3 E♭3 F3 G♭3 A♭3 B♭3'],
  [5, 'locrian', 'F3 G♭3 A♭3 B♭3 B3 D♭4 E♭4'],
  [2, 'harmonicMinor', 'D3 E3 F3 G3 A3 B♭3 C♯4'],
  [2, 'pentatonicMajor', 'D3 E3 F♯3 A3 B3 D4 E4'],
  [0, 'pentatonicMinor', 'C3 E♭3 F3 G3 B♭3 C4 E♭4'],
])('spells root %i %s as %s', (scaleRoot, scaleType, expected) => {
  const scale = { scaleRoot, scaleType, octave: 3 };

  const names = [1, 2, 3, 4, 5, 6, 7].map((degree) => formatScaleNote(scale, degree));

  expect(names.join(' ')).toBe(expected);
});

it.each([
  [1, 'major', 'D♭ major'],
  [1, 'minor', 'C♯ minor'],
  [10, 'harmonicMinor', 'B♭ harmonic minor'],
])('names root %i %s as %s', (scaleRoot, scaleType, expected) => {
  expect(formatScale({ scaleRoot, scaleType, octave: 3 })).toBe(expected);
});
