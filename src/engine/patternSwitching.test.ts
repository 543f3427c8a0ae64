import { setStepCount } from '@/src/project/patternEdits';
import { ALL_HITS, formatHits, listHitTimesMs, openPlayer, playProject } from '@/test/playback';

const KICK = { tracks: [{ hits: 'x' }] };
const SNARE = { tracks: [{ hits: 'x', mappingSlot: 1 }] };
const HAT = { tracks: [{ hits: 'x', mappingSlot: 2 }] };
const FIRST_LOOP_KICK = { tracks: [{ steps: { 0: { on: true, condition: 'first' } } }] };

describe('a queued switch', () => {
  it.each([5, 1000, 1950, 2000])('at %i ms starts step 1 at the bar line', (timeMs) => {
    const player = playProject({ patterns: [KICK, SNARE] }, timeMs);

    player.selectSlot(2);
    player.advanceTime(6000 - timeMs);

    expect(formatHits(player.events)).toEqual(['36@0', '38@2000', '38@4000']);
  });

  it('takes the bar from the step count, not the time signature', () => {
    const player = playProject({ patterns: [{ ...KICK, stepCount: 5, tsNum: 3 }, SNARE] }, 700);

    player.selectSlot(2);
    player.advanceTime(1000);

    expect(formatHits(player.events)).toEqual(['36@0', '36@625', '38@1250']);
  });

  it('follows the last tap', () => {
    const player = playProject({ patterns: [KICK, SNARE, HAT] }, 500);

    player.selectSlot(2);
    player.selectSlot(3);
    player.advanceTime(2000);

    expect(formatHits(player.events)).toEqual(['36@0', '42@2000']);
  });

  it('is cancelled by the playing slot, which does not restart', () => {
    const player = playProject({ patterns: [FIRST_LOOP_KICK, SNARE] }, 500);

    player.selectSlot(2);
    player.advanceTime(500);
    player.selectSlot(1);
    player.advanceTime(2000);

    expect(formatHits(player.events)).toEqual(['36@0']);
  });

  it('restarts the loop counters of the pattern that it enters', () => {
    const player = playProject({ patterns: [SNARE, FIRST_LOOP_KICK] }, 500);

    player.selectSlot(2);
    player.advanceTime(5000);

    expect(formatHits(player.events)).toEqual(['38@0', '36@2000']);
  });

  it.each([
    [2000, 1],
    [2005, 2],
  ])('at %i ms reports slot %i as playing', (timeMs, expectedSlot) => {
    const player = playProject({ patterns: [KICK, SNARE] }, 500);

    player.selectSlot(2);
    player.advanceTime(timeMs - 500);

    expect(player.getStatus().playingSlot).toBe(expectedSlot);
  });

  it('is immediate while stopped', () => {
    const player = openPlayer({ patterns: [KICK, SNARE] });

    player.selectSlot(2);
    player.play();
    player.advanceTime(500);

    expect(formatHits(player.events)).toEqual(['38@0']);
  });
});

describe('an instant switch', () => {
  function switchInstantly(patterns, switchTimeMs, endTimeMs) {
    const player = playProject({ instantSwitch: true, patterns }, switchTimeMs);
    player.selectSlot(2);
    player.advanceTime(endTimeMs - switchTimeMs);
    return player.events;
  }

  it('takes over at the next step and keeps the position', () => {
    const patterns = [
      { tracks: [{ hits: 'xxxx' }] },
      { tracks: [{ hits: 'xxx', mappingSlot: 1 }] },
    ];

    expect(formatHits(switchInstantly(patterns, 130, 1000))).toEqual(['36@0', '36@125', '38@250']);
  });

  it.each([120, 125, 130])('at %i ms between identical patterns plays each step once', (timeMs) => {
    const pattern = { tracks: [{ hits: ALL_HITS }] };

    expect(listHitTimesMs(switchInstantly([pattern, pattern], timeMs, 500))).toEqual([
      0, 125, 250, 375,
    ]);
  });

  it('counts the new pattern’s steps from the start of the current bar', () => {
    const patterns = [{}, { tracks: [{ length: 3, hits: 'x' }] }];

    expect(listHitTimesMs(switchInstantly(patterns, 2100, 3000))).toEqual([2375, 2750]);
  });

  it('joins a slower divider at its next step', () => {
    const patterns = [{}, { clockDivider: '1/4', tracks: [{ hits: 'xx' }] }];

    expect(listHitTimesMs(switchInstantly(patterns, 130, 2000))).toEqual([500]);
  });

  it('lets the current ratchet finish', () => {
    const patterns = [{ tracks: [{ steps: { 0: { on: true, ratchet: 4 } } }] }, {}];

    expect(listHitTimesMs(switchInstantly(patterns, 10, 500))).toEqual([0, 31.25, 62.5, 93.75]);
  });
});

describe('a structural edit', () => {
  it.each([
    [16, 4, [0, 1500, 2000, 2500, 3000]],
    [4, 16, [0, 500, 2000, 2500]],
  ])('from %i to %i steps waits for the next bar', (stepCount, nextStepCount, expectedTimesMs) => {
    const player = playProject(
      { patterns: [{ stepCount, tracks: [{ hits: 'x...........x' }] }] },
      100,
    );

    player.editPattern(1, (pattern) => setStepCount(pattern, nextStepCount));
    player.advanceTime(3000);

    expect(listHitTimesMs(player.events)).toEqual(expectedTimesMs);
  });

  it('of the divider waits for the next bar', () => {
    const player = playProject({ tracks: [{ hits: 'xx' }] }, 100);

    player.editPattern(1, (pattern) => (pattern.clockDivider = '1/8'));
    player.advanceTime(3000);

    expect(listHitTimesMs(player.events)).toEqual([0, 125, 2000, 2250]);
  });

  it('does not delay a step edit', () => {
    const player = playProject({}, 100);

    player.editPattern(1, (pattern) => setStepCount(pattern, 8));
    player.stepEditor.setTrigger('track-1-0', 1, { on: true });
    player.advanceTime(400);

    expect(listHitTimesMs(player.events)).toEqual([125]);
  });

  it('does not restart the loop counters', () => {
    const player = playProject({ tracks: [{ steps: { 0: { on: true, condition: '3:4' } } }] }, 100);

    player.editPattern(1, (pattern) => setStepCount(pattern, 8));
    player.advanceTime(5000);

    expect(listHitTimesMs(player.events)).toEqual([3000]);
  });
});
