import { getHighestPlayableDegree, getOctaveDegree, getScalePitch } from './scales';

it.each([
  ['major', [60, 62, 64, 65, 67, 69, 71, 72]],
  ['minor', [60, 62, 63, 65, 67, 68, 70, 72]],
  ['dorian', [60, 62, 63, 65, 67, 69, 70, 72]],
  ['phrygian', [60, 61, 63, 65, 67, 68, 70, 72]],
  ['lydian', [60, 62, 64, 66, 67, 69, 71, 72]],
  ['mixolydian', [60, 62, 64, 65, 67, 69, 70, 72]],
  ['locrian', [60, 61, 63, 65, 66, 68, 70, 72]],
  ['harmonicMinor', [60, 62, 63, 65, 67, 68, 71, 72]],
  ['pentatonicMajor', [60, 62, 64, 67, 69, 72, 74, 76]],
  ['pentatonicMinor', [60, 63, 65, 67, 70, 72, 75, 77]],
])('degrees 1 to 8 of C %s in octave 4 are %j', (scaleType, expectedPitches) => {
  const scale = { scaleRoot: 0, scaleType, octave: 4 };

  const pitches = [1, 2, 3, 4, 5, 6, 7, 8].map((degree) => getScalePitch(scale, degree));

  expect(pitches).toEqual(expectedPitches);
});

it.each([
  [2, 3, 3, 53],
  [0, 0, 1, 12],
  [11, 8, 1, 119],
  [9, 2, 17, 72],
])(
  'minor with root %i and octave %i has degree %i at note %i',
  (scaleRoot, octave, degree, note) => {
    expect(getScalePitch({ scaleRoot, scaleType: 'minor', octave }, degree)).toBe(note);
  },
);

it.each([
  [3, 15],
  [8, 12],
])('the highest playable of 15 degrees of C major in octave %i is %i', (octave, expected) => {
  expect(getHighestPlayableDegree({ scaleRoot: 0, scaleType: 'major', octave }, 15)).toBe(expected);
});

it.each([
  ['dorian', 8],
  ['pentatonicMinor', 6],
])('%s reaches the octave at degree %i', (scaleType, expected) => {
  expect(getOctaveDegree({ scaleRoot: 0, scaleType, octave: 3 })).toBe(expected);
});
