import { ALL_HITS, getRunTimeMs, listHitTimesMs, playProject } from '@/test/playback';
import { isNoteOff } from '@/test/sentEvents';

import { findSwingBlocker } from './swing';

function playPattern(patternSpec, durationMs) {
  return playProject({ patterns: [{ tracks: [{ hits: ALL_HITS }], ...patternSpec }] }, durationMs);
}

it.each([
  [50, 16, '1/16', [0, 125, 250, 375]],
  [60, 16, '1/16', [0, 150, 250, 400]],
  [75, 16, '1/16', [0, 187.5, 250, 437.5]],
  [75, 8, '1/16', [0, 187.5, 375, 437.5]],
  [75, 8, '1/8', [0, 375]],
  [75, 32, '1/32', [0, 93.75, 125, 218.75, 250, 343.75, 375, 468.75]],
  [75, 8, '1/32', [0, 93.75, 187.5, 281.25, 375, 406.25, 437.5, 468.75]],
  [75, 32, '1/16', [0, 125, 250, 375]],
  [75, 8, '1/8T', [0, 166.666667, 333.333333]],
])(
  'swing %i on grid 1/%i with divider %s plays at %j',
  (swing, swingGrid, clockDivider, timesMs) => {
    const { events } = playPattern({ swing, swingGrid, clockDivider }, 500);

    expect(listHitTimesMs(events)).toEqual(timesMs);
  },
);

describe('ratchet 4 on a swung step', () => {
  const patternSpec = { swing: 75, tracks: [{ steps: { 1: { on: true, ratchet: 4 } } }] };

  it('divides the swung length', () => {
    const { events } = playPattern(patternSpec, 250);

    expect(listHitTimesMs(events)).toEqual([187.5, 203.125, 218.75, 234.375]);
  });

  it('is released before the next step', () => {
    const noteOffs = playPattern(patternSpec, 250).events.filter(isNoteOff);

    expect(noteOffs.map(getRunTimeMs)).toEqual([201.5625, 217.1875, 232.8125, 248.4375]);
  });
});

it('continues its pairs across the wrap of an odd step count', () => {
  const { events } = playPattern({ swing: 75, stepCount: 3 }, 750);

  expect(listHitTimesMs(events)).toEqual([0, 187.5, 250, 437.5, 500, 687.5]);
});

it('is measured from the start of the pattern that plays', () => {
  const patterns = [{ stepCount: 3 }, { swing: 75, tracks: [{ hits: 'xx' }] }];
  const player = playProject({ patterns }, 100);

  player.selectSlot(2);
  player.advanceTime(900);

  expect(listHitTimesMs(player.events)).toEqual([375, 562.5]);
});

it.each([
  [50, 75, [0, 125, 250, 437.5]],
  [75, 50, [0, 187.5, 250, 375]],
])('sounds step 2 once when swing goes from %i to %i at 150 ms', (swing, nextSwing, timesMs) => {
  const player = playPattern({ swing }, 150);

  player.editPattern(1, (pattern) => (pattern.swing = nextSwing));
  player.advanceTime(350);

  expect(listHitTimesMs(player.events)).toEqual(timesMs);
});

it.each([
  ['1/16', 8, null],
  ['1/16', 16, null],
  ['1/16', 32, 'gridTooFine'],
  ['1/4', 8, 'gridTooFine'],
  ['1/16T', 8, 'triplets'],
])('findSwingBlocker for divider %s and grid 1/%i is %s', (clockDivider, swingGrid, expected) => {
  expect(findSwingBlocker({ swing: 50, swingGrid, clockDivider })).toBe(expected);
});
