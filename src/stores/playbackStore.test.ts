import { createFakeServices } from '@/dev/fakes/fakeServices';
import { buildProject, buildSong } from '@/dev/fixtures/buildProject';
import { createHostClock } from '@/src/playback/clockSource';
import { listHitTimesMs, openPlayer, playProject } from '@/test/playback';
import { formatEvents, getNoteOnTimesMs, isNoteOff, recordEvents } from '@/test/sentEvents';

import { createCommonStores } from './commonStores';
import { createProjectStores } from './projectStores';

const CHANCE_TRACKS = [{ length: 1, steps: { 0: { on: true, probability: 50 } } }];

/** Plays `runCount` runs of `durationMs` each, and returns the events of each run. */
function playRuns({ services, play, stop }, runCount, durationMs) {
  const events = recordEvents(services.core);
  return Array.from({ length: runCount }, () => {
    play();
    services.core.advanceTime(durationMs);
    stop();
    return events.splice(0);
  });
}

describe('Stop', () => {
  it('releases the sounding note of every channel', () => {
    const player = playProject({ tracks: [{ hits: 'x' }, { hits: 'x', channel: 2 }] }, 50);

    player.stop();

    expect(formatEvents(player.events.filter(isNoteOff)).sort()).toEqual(['81 26 00', '89 24 00']);
  });

  it('drops the rest of a ratchet', () => {
    const player = playProject({ tracks: [{ steps: { 0: { on: true, ratchet: 4 } } }] }, 40);

    player.stop();
    player.advanceTime(3000);

    expect(listHitTimesMs(player.events)).toEqual([0, 31.25]);
  });

  it('and Play, 100 times, fire and release step 1 each time', () => {
    const runs = playRuns(openPlayer({ tracks: [{ hits: 'x' }] }), 100, 10);

    expect(runs.map(formatEvents)).toEqual(Array(100).fill(['99 24 64', '89 24 00']));
  });
});

describe('the seed', () => {
  it.each([
    ['Stop', {}],
    ['the end of a song', { song: buildSong([[1, 1]], { loop: false }) }],
  ])('is new for the Play after %s', (_, projectFields) => {
    const runs = playRuns(openPlayer({ tracks: CHANCE_TRACKS, ...projectFields }), 2, 4000);

    expect(getNoteOnTimesMs(runs[1])).not.toEqual(getNoteOnTimesMs(runs[0]));
  });

  it('is not changed by an edit', () => {
    const uneditedPlayer = playProject({ tracks: CHANCE_TRACKS }, 4000);
    const player = playProject({ tracks: CHANCE_TRACKS }, 1000);

    player.editTrack('track-1-0', (track) => (track.name = 'Renamed'));
    player.advanceTime(3000);

    expect(player.events).toEqual(uneditedPlayer.events);
  });

  it('is the same for every run of a host', () => {
    const services = createFakeServices();
    const project = buildProject({ tracks: CHANCE_TRACKS });
    createProjectStores(project, createCommonStores(services), () =>
      createHostClock(services.transport),
    );
    const host = { services, play: services.transport.start, stop: services.transport.stop };
    const [firstRun] = playRuns(host, 1, 4000);
    services.core.advanceTime(100);

    const [secondRun] = playRuns(host, 1, 4000);

    expect(getNoteOnTimesMs(secondRun)).toEqual(getNoteOnTimesMs(firstRun));
  });
});

it.each([
  [19, 20],
  [133.5, 133.5],
  [301, 300],
])('setTempo(%d) gives the project and the clock tempo %d', (tempo, expected) => {
  const player = openPlayer();

  player.setTempo(tempo);

  expect([player.getProject().tempo, player.getStatus().tempo]).toEqual([expected, expected]);
});
