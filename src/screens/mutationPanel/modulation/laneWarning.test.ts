import { buildPattern, buildTrack } from '@/dev/fixtures/buildProject';

import { findLaneWarning } from './laneWarning';

const meter = buildPattern();
const FOUR_LOCKS = [1, 2, 3, 4].map((cc) => ({ cc, value: 0 }));

it('has no warning for a lane that can change', () => {
  expect(findLaneWarning(buildTrack({ hits: 'x' }), meter, 'velocity')).toBeUndefined();
});

it.each([
  ['This track is locked.', 'velocity', { randomLocked: true }],
  ['No hits yet.', 'velocity', { hits: '' }],
  ['Every hit is pinned.', 'velocity', { steps: { 0: { pinned: true } } }],
  ['No target is on.', 'velocity', { mutation: { targets: { velocity: { enabled: false } } } }],
  ['No room. Raise the depth', 'velocity', { randomizer: { velMin: 90, velMax: 92 } }],
  ['No room. Raise “Ratchets up to”', 'ratchet', { randomizer: { ratchetMax: 1 } }],
  ['Add one between the beats.', 'probability', {}],
  ['No room.', 74, { mutation: { ccLanes: [{ cc: 74, min: 64, max: 64 }] } }],
  [
    'no room for a CC lock',
    74,
    { steps: { 0: { ccLocks: FOUR_LOCKS } }, mutation: { ccLanes: [{ cc: 74 }] } },
  ],
])('says "%s" for lane %s', (expectedWarning, laneId, spec) => {
  const track = buildTrack({ hits: 'x', ...spec });

  expect(findLaneWarning(track, meter, laneId)).toContain(expectedWarning);
});
