import { buildPattern, buildTrack } from '@/dev/fixtures/buildProject';

import { findAutoBlockedReason, formatSnapshotAge, getIdleNotice } from './autoMessages';

const meter = buildPattern();

it.each([
  ['off', 'internal', 'Choose Vary or Evolve.'],
  ['vary', 'internal', 'Press Play to hear variations.'],
  ['evolve', 'host', 'Start the host to hear variations.'],
])('in mode %s on the %s clock says "%s"', (mode, clockKind, expectedTitle) => {
  const track = buildTrack({ mutation: { auto: { mode } } });

  expect(getIdleNotice(track, meter, clockKind).title).toBe(expectedTitle);
});

it.each([
  ['triggers', 'Every step has a hit. Choose Mix or Thin.'],
  ['modulation', undefined],
  ['both', undefined],
])('reports blocked triggers for scope %s as %p', (scope, expectedReason) => {
  const track = buildTrack({ length: 2, hits: 'xx', mutation: { style: 'add', auto: { scope } } });

  expect(findAutoBlockedReason(track, meter)).toBe(expectedReason);
});

it.each([
  ['Now', 0, { isSounding: true, heldSnapshotId: null }],
  ['Last', 0, { isSounding: true, heldSnapshotId: '1:2' }],
  ['Last', 0, { isSounding: false, heldSnapshotId: null }],
  ['2 back', 2, { isSounding: true, heldSnapshotId: null }],
])('labels a snapshot "%s" at age %d of %j', (expectedLabel, age, variation) => {
  expect(formatSnapshotAge(age, variation)).toBe(expectedLabel);
});
