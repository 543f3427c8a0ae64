import { buildTrack } from '@/dev/fixtures/buildProject';
import { listBeatPositions } from '@/src/project/beatPositions';
import { checkAllTracks } from '@/test/mutation/arbitraries';
import { formatTriggers, FOUR_FOUR, pairSteps, sampleSteps } from '@/test/mutation/samples';

import { findTargetBlocker, mutateModulation } from './mutateModulation';

const FIELDS = ['velocity', 'probability', 'ratchet', 'condition', 'scaleDegree'];

function listChangedFields(fields) {
  const trackSpec = { hits: 'xxxx', noteMode: 'scale', ...fields };
  const track = buildTrack(trackSpec);
  const samples = sampleSteps(mutateModulation, trackSpec);
  const pairs = samples.flatMap((steps) => pairSteps(track, steps));
  return FIELDS.filter((field) => pairs.some((pair) => pair.before[field] !== pair.after[field]));
}

function selectOnly(target) {
  return { targets: { velocity: { enabled: false }, [target]: { enabled: true } } };
}

describe('mutateModulation', () => {
  it('never changes a trigger', () => {
    checkAllTracks((track, context) => {
      const steps = mutateModulation(track, context);

      expect(formatTriggers(steps, 32)).toBe(formatTriggers(track.steps, 32));
    });
  });

  it('changes nothing but CC locks on a rest', () => {
    const listRests = (steps) => steps.filter(({ on }) => !on).map(({ ccLocks, ...rest }) => rest);

    checkAllTracks((track, context) => {
      expect(listRests(mutateModulation(track, context))).toEqual(listRests(track.steps));
    });
  });

  it('changes only the velocity by default', () => {
    expect(listChangedFields({})).toEqual(['velocity']);
  });

  it.each([
    { target: 'probability', field: 'probability' },
    { target: 'ratchet', field: 'ratchet' },
    { target: 'condition', field: 'condition' },
    { target: 'pitch', field: 'scaleDegree' },
  ])('changes only $field when $target is the only target', ({ target, field }) => {
    expect(listChangedFields({ mutation: selectOnly(target) })).toEqual([field]);
  });

  it('changes nothing without a target', () => {
    const mutation = { targets: { velocity: { enabled: false } } };

    expect(listChangedFields({ mutation })).toEqual([]);
  });

  it('ignores the pitch target on a drum track', () => {
    expect(listChangedFields({ noteMode: 'mapping', mutation: selectOnly('pitch') })).toEqual([]);
  });
});

describe('findTargetBlocker', () => {
  it.each([
    ['velocity', { hits: 'x' }, null],
    ['velocity', { hits: '' }, 'noEligibleSteps'],
    ['velocity', { hits: 'x', steps: { 0: { pinned: true } } }, 'noEligibleSteps'],
    ['velocity', { hits: 'x', randomizer: { velMin: 100, velMax: 100 } }, 'rangeTooNarrow'],
    [
      'velocity',
      { hits: 'x', mutation: { targets: { velocity: { depth: 1 } } } },
      'rangeTooNarrow',
    ],
    ['probability', { hits: '.x' }, null],
    ['probability', { hits: 'x...x' }, 'noEligibleSteps'],
    ['probability', { hits: '.x', randomizer: { probMin: 100 } }, 'rangeTooNarrow'],
    ['ratchet', { hits: 'x', randomizer: { ratchetMax: 1 } }, 'rangeTooNarrow'],
    ['condition', { hits: 'xx', steps: { 1: { condition: 'fill' } } }, 'noEligibleSteps'],
    ['pitch', { hits: 'x', noteMode: 'scale' }, null],
  ])('for %s on %j is %s', (target, trackSpec, expected) => {
    const positions = listBeatPositions(FOUR_FOUR, 16);

    expect(findTargetBlocker(buildTrack(trackSpec), target, positions)).toBe(expected);
  });
});
