import { listHitTimesMs, openPlayer, playProject } from '@/test/playback';

/** A track that loops every second, twice per bar. */
function buildSpec(condition, trackFields = {}) {
  return { tracks: [{ length: 8, steps: { 0: { on: true, condition } }, ...trackFields }] };
}

function listFiredLoopNumbers(events) {
  return listHitTimesMs(events).map((timeMs) => timeMs / 1000 + 1);
}

it.each([
  ['always', [1, 2, 3, 4, 5, 6, 7, 8]],
  ['first', [1]],
  ['notFirst', [2, 3, 4, 5, 6, 7, 8]],
  ['1:2', [1, 3, 5, 7]],
  ['2:2', [2, 4, 6, 8]],
  ['1:4', [1, 5]],
  ['2:4', [2, 6]],
  ['3:4', [3, 7]],
  ['4:4', [4, 8]],
])('fires a %s step on the track’s own loops %j', (condition, expectedLoopNumbers) => {
  const { events } = playProject(buildSpec(condition), 8000);

  expect(listFiredLoopNumbers(events)).toEqual(expectedLoopNumbers);
});

it.each([
  ['fill', [2, 3]],
  ['notFill', [1, 4]],
  ['always', [1, 2, 3, 4]],
])('fires a %s step on loops %j when Fill is held for loops 2 and 3', (condition, expected) => {
  const player = playProject(buildSpec(condition), 995);

  player.setFillActive(true);
  player.advanceTime(2000);
  player.setFillActive(false);
  player.advanceTime(1000);

  expect(listFiredLoopNumbers(player.events)).toEqual(expected);
});

it('applies a Fill that is held before Play to step 1', () => {
  const player = openPlayer(buildSpec('fill'));

  player.setFillActive(true);
  player.play();
  player.advanceTime(1000);

  expect(listFiredLoopNumbers(player.events)).toEqual([1]);
});

it('counts loops while the track is muted', () => {
  const player = playProject(buildSpec('4:4', { muted: true }), 2500);

  player.editTrack('track-1-0', (track) => (track.muted = false));
  player.advanceTime(4000);

  expect(listFiredLoopNumbers(player.events)).toEqual([4]);
});

it('restarts the loop count on Play', () => {
  const player = playProject(buildSpec('first'), 3000);

  player.stop();
  player.play();
  player.advanceTime(3000);

  expect(listHitTimesMs(player.events)).toEqual([0, 3000]);
});
