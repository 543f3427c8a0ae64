import { buildTrack } from '@/dev/fixtures/buildProject';
import { getHitPercent, sampleSteps } from '@/test/mutation/samples';

import { mutateTriggers } from './mutateTriggers';

function sampleStyle(style, hits, context = {}) {
  return sampleSteps(mutateTriggers, { hits, length: hits.length, mutation: { style } }, context);
}

describe('the choice of steps to flip', () => {
  it.each([
    ['a sixteenth before an eighth', 9, 10],
    ['an eighth before a beat', 10, 8],
  ])('removes %s', (_description, weakerIndex, strongerIndex) => {
    const samples = sampleStyle('thin', 'xxxxxxxxxxxxxxxx');

    expect(getHitPercent(samples, weakerIndex)).toBeLessThan(getHitPercent(samples, strongerIndex));
  });

  it('shifts an off-beat hit rather than one on a beat', () => {
    expect(getHitPercent(sampleStyle('shift', 'x...x..x....x...'), 7)).toBeLessThan(5);
  });

  it.each([
    { hits: 'x.....x...x.....', stepIndex: 0 },
    { hits: '....x..x....x...', stepIndex: 4 },
    { hits: '....x..x....x...', stepIndex: 12 },
  ])('almost always keeps step index $stepIndex of $hits', ({ hits, stepIndex }) => {
    expect(getHitPercent(sampleStyle('mix', hits), stepIndex)).toBeGreaterThanOrEqual(97);
  });

  it('adds an eighth more than twice as often as a sixteenth', () => {
    const samples = sampleStyle('add', 'x...............');

    expect(getHitPercent(samples, 6)).toBeGreaterThan(2 * getHitPercent(samples, 7));
  });

  it('favors the sixteenth that the track already plays in another beat', () => {
    const samples = sampleStyle('add', 'x.xxx.x.x.x.x.x.');

    expect(getHitPercent(samples, 7)).toBeGreaterThan(1.3 * getHitPercent(samples, 5));
  });

  it('favors a gap over a rest next to a hit', () => {
    const samples = sampleStyle('add', 'x.x.x.x.....x.x.');

    expect(getHitPercent(samples, 9)).toBeGreaterThan(1.3 * getHitPercent(samples, 5));
  });

  it('favors the end of the loop', () => {
    const samples = sampleStyle('add', 'x...x...x...x...');

    expect(getHitPercent(samples, 14)).toBeGreaterThan(1.3 * getHitPercent(samples, 2));
  });

  it('usually restores a beat that an earlier mutation removed', () => {
    const baselineSteps = buildTrack({ hits: 'x...x...x...x...' }).steps;

    const samples = sampleStyle('mix', 'x...x.....x.x...', { baselineSteps });

    expect(getHitPercent(samples, 8)).toBeGreaterThan(50);
  });

  it.each([
    { meter: { tsNum: 3, tsDen: 4 }, beatIndex: 4, offBeatIndex: 6 },
    { meter: { tsNum: 6, tsDen: 8 }, beatIndex: 6, offBeatIndex: 4 },
    { meter: { tsNum: 12, tsDen: 8, clockDivider: '1/8' }, beatIndex: 6, offBeatIndex: 4 },
    { meter: { clockDivider: '1/8T' }, beatIndex: 6, offBeatIndex: 4 },
  ])('treats step index $beatIndex as the beat in $meter', ({ meter, beatIndex, offBeatIndex }) => {
    const samples = sampleStyle('thin', '....x.x.....', { meter });

    expect(getHitPercent(samples, beatIndex)).toBeGreaterThan(
      5 * getHitPercent(samples, offBeatIndex),
    );
  });
});
