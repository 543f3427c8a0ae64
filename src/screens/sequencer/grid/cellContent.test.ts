import { buildTrack } from '@/dev/fixtures/buildProject';
import { createStep } from '@/src/project/defaults';

import { findLockCaption, getCellContent, getTopDegree } from './cellContent';

const buildStep = (fields) => ({ ...createStep(), ...fields });

it.each([
  [{ velocity: 20, ratchet: 4 }, null],
  [{ probability: 60 }, '60%'],
  [{ condition: '1:2', probability: 60 }, '1:2'],
  [{ condition: 'fill' }, 'Fill'],
  [{ ccLocks: [{ cc: 74, value: 1 }] }, 'CC'],
])('captions %j as %s', (fields, expected) => {
  expect(findLockCaption(buildStep(fields))).toBe(expected);
});

it.each([
  { degree: 3, expected: 'removed' },
  { degree: 4, expected: 'added' },
  { degree: 5, expected: null },
])('marks a move from degree 3 to 4 as $expected in row $degree', ({ degree, expected }) => {
  const content = getCellContent({
    track: buildTrack({ noteMode: 'scale' }),
    stepIndex: 0,
    step: buildStep({ on: true, scaleDegree: 4 }),
    referenceStep: buildStep({ on: true, scaleDegree: 3 }),
    degree,
  });

  expect(content.change).toBe(expected);
});

it.each([
  ['the octave', {}, 8],
  ['a pentatonic octave', { scaleType: 'pentatonicMinor' }, 6],
  ['a hit above the octave', { steps: { 0: { on: true, scaleDegree: 11 } } }, 11],
  ['the octave despite a hidden step', { steps: { 20: { on: true, scaleDegree: 11 } } }, 8],
  ['the last MIDI note', { scaleRoot: 11, octave: 8 }, 5],
])('ends the pitch rows at %s', (_name, spec, expected) => {
  const track = buildTrack({ noteMode: 'scale', ...spec });

  expect(getTopDegree(track, track.steps)).toBe(expected);
});
