import { openPlayer, playProject } from '@/test/playback';

describe('the status', () => {
  it.each([
    [0, true],
    [5, false],
  ])('%i ms after Play has isWaiting %s', (timeMs, expected) => {
    expect(playProject({}, timeMs).getStatus().isWaiting).toBe(expected);
  });

  it.each([
    [2000, 0],
    [2005, 1],
    [9000, 4],
  ])('at %i ms has barIndex %i', (timeMs, expected) => {
    expect(playProject({}, timeMs).getStatus().barIndex).toBe(expected);
  });

  it('has no playing slot after Stop', () => {
    const player = playProject({}, 2500);

    player.stop();

    expect(player.getStatus()).toMatchObject({ isPlaying: false, playingSlot: null, barIndex: 0 });
  });
});

describe('the playhead', () => {
  it('has no motion while stopped', () => {
    expect(openPlayer().getStatus().getPlayheadMotion()).toBeNull();
  });

  it('is at the audible position, 20 ms behind what has been sent', () => {
    const motion = playProject({}, 520).getStatus().getPlayheadMotion();

    expect(motion).toEqual({ stepPosition: 4, stepsPerSecond: 8 });
  });

  it('follows the start and divider of a queued pattern', () => {
    const player = playProject({ patterns: [{}, { clockDivider: '1/8' }] }, 520);

    player.selectSlot(2);
    player.advanceTime(2000);

    expect(player.getStatus().getPlayheadMotion()).toEqual({ stepPosition: 2, stepsPerSecond: 4 });
  });
});
