import { buildPattern, buildTrack } from '@/dev/fixtures/buildProject';

import {
  findModulationDisabledReason,
  findRandomizeDisabledReason,
  findTriggerDisabledReason,
} from './mutationMessages';

const PINNED = { pinned: true };

describe('findTriggerDisabledReason', () => {
  it.each([
    ['an empty track', { hits: '' }],
    ['a full track', { length: 4, hits: 'xxxx' }],
    ['an empty one-step track', { length: 1 }],
  ])('lets Mix change %s', (_, spec) => {
    expect(findTriggerDisabledReason(buildTrack(spec))).toBeUndefined();
  });

  it.each([
    ['This track is locked.', 'mix', { hits: 'x', randomLocked: true }],
    ['Every step is pinned.', 'mix', { length: 2, steps: { 0: PINNED, 1: PINNED } }],
    ['This track has no hits yet.', 'shift', {}],
    ['This track has no hits yet.', 'thin', {}],
    ['A one-step track keeps its only hit.', 'mix', { length: 1, hits: 'x' }],
    ['Every hit is pinned.', 'shift', { hits: 'x', steps: { 0: PINNED } }],
    ['The last hit is never removed.', 'thin', { hits: 'x' }],
    ['Every step has a hit.', 'add', { length: 2, hits: 'xx' }],
    ['Every step has a hit.', 'shift', { length: 2, hits: 'xx' }],
    ['Every empty step is pinned.', 'add', { length: 2, hits: 'x', steps: { 1: PINNED } }],
  ])('says "%s" for style %s', (expectedReason, style, spec) => {
    const track = buildTrack({ ...spec, mutation: { style } });

    expect(findTriggerDisabledReason(track)).toContain(expectedReason);
  });
});

describe('findModulationDisabledReason', () => {
  const meter = buildPattern();
  const velocity = { enabled: false };

  it('needs room in only one of the enabled targets', () => {
    const track = buildTrack({
      hits: 'x',
      randomizer: { velMin: 90, velMax: 90 },
      mutation: { ccLanes: [{ cc: 74 }] },
    });

    expect(findModulationDisabledReason(track, meter)).toBeUndefined();
  });

  it('ignores the pitch target of a drum track', () => {
    const track = buildTrack({
      hits: 'x',
      mutation: { targets: { velocity, pitch: { enabled: true } } },
    });

    expect(findModulationDisabledReason(track, meter)).toContain('No target is on.');
  });

  it.each([
    ['This track is locked.', { hits: 'x', randomLocked: true }],
    ['This track has no hits yet.', {}],
    ['No target is on.', { hits: 'x', mutation: { targets: { velocity } } }],
    ['No room.', { hits: 'x', randomizer: { velMin: 90, velMax: 90 } }],
    ['No hit can change.', { hits: 'x', steps: { 0: PINNED } }],
  ])('says "%s"', (expectedReason, spec) => {
    expect(findModulationDisabledReason(buildTrack(spec), meter)).toContain(expectedReason);
  });
});

describe('findRandomizeDisabledReason', () => {
  const lockedTrack = buildTrack({ randomLocked: true });

  it('needs only one unprotected track', () => {
    expect(findRandomizeDisabledReason([lockedTrack, buildTrack()])).toBeUndefined();
  });

  it('refuses when every track is locked or fully pinned', () => {
    const pinnedTrack = buildTrack({ length: 1, steps: { 0: PINNED } });

    expect(findRandomizeDisabledReason([lockedTrack, pinnedTrack])).toContain(
      'Every track is locked',
    );
  });
});
