import { createFakeServices } from '@/dev/fakes/fakeServices';
import { listHitTimesMs, openPlayer, playProject } from '@/test/playback';

import { createHostClock } from './clockSource';

/** Opens a project of tempo 120 while the Link session has tempo 100. */
function openLinkProject(linkStatus, clockSource = 'link') {
  const services = createFakeServices();
  services.link.setStatus(linkStatus);
  services.transport.setTempo(100);
  jest.spyOn(services.transport, 'setTempo');
  jest.spyOn(services.transport, 'selectTimeline');
  return openPlayer({ clockSource, tracks: [{ hits: 'xxxx' }] }, services);
}

it.each([
  ['link', 'connected', { clockKind: 'link', tempo: 100 }],
  ['link', 'enabled', { clockKind: 'link', tempo: 120 }],
  ['link', 'unavailable', { clockKind: 'internal', tempo: 120 }],
  ['host', 'enabled', { clockKind: 'internal', tempo: 120 }],
  ['internal', 'connected', { clockKind: 'internal', tempo: 120 }],
])('opens clockSource %s, with Link %s, as %j', (clockSource, linkStatus, expectedStatus) => {
  expect(openLinkProject(linkStatus, clockSource).getStatus()).toMatchObject(expectedStatus);
});

it('keeps the position when the clock source changes during playback', () => {
  const player = playProject({ tracks: [{ hits: 'xxxx' }] }, 200);

  player.getStatus().setClockSource('link');
  player.advanceTime(800);

  expect(listHitTimesMs(player.events)).toEqual([0, 125, 250, 375]);
});

describe('Link', () => {
  it('proposes no tempo to connected peers when a project opens', () => {
    const { transport } = openLinkProject('connected').services;

    expect(transport.setTempo).not.toHaveBeenCalled();
  });

  it('reports a tempo that a peer sets', () => {
    const player = openLinkProject('connected');

    player.services.transport.setTempo(140);
    player.advanceTime(5);

    expect(player.getStatus().tempo).toBe(140);
  });

  it('takes its quantum from the time signature', () => {
    const services = createFakeServices();
    const setQuantum = jest.spyOn(services.transport, 'setQuantum');

    openPlayer({ clockSource: 'link', patterns: [{ tsNum: 7, tsDen: 8 }] }, services);

    expect(setQuantum).toHaveBeenLastCalledWith(3.5);
  });

  it('keeps tempo and phase when the last peer leaves', () => {
    const player = openLinkProject('connected');
    player.play();
    player.advanceTime(200);

    player.services.link.setStatus('enabled');
    player.advanceTime(800);

    expect(listHitTimesMs(player.events)).toEqual([0, 150, 300, 450]);
  });

  it('shows a notice when the last peer leaves', () => {
    const { services, toastStore } = openLinkProject('connected');

    services.link.setStatus('enabled');

    expect(toastStore.getState().toast.message).toBe('Link session ended');
  });
});

describe('a project on the internal clock', () => {
  it('never selects the timeline of connected peers', () => {
    const { transport } = openLinkProject('connected', 'internal').services;

    expect(transport.selectTimeline.mock.calls).toEqual([['internal']]);
  });

  it('shows no notice when the last peer leaves', () => {
    const { services, toastStore } = openLinkProject('connected', 'internal');

    services.link.setStatus('enabled');

    expect(toastStore.getState().toast).toBeNull();
  });
});

it.each([
  [true, [0, 100]],
  [false, [0, 100, 250]],
])('a host with isPlaying %s is likely to jump to %j', (isPlaying, expectedTicks) => {
  const clock = createHostClock(createFakeServices().transport);

  const ticks = clock.predictJumpTicks({ isPlaying, runStartTick: 100, cursorTick: 250 });

  expect(ticks).toEqual(expectedTicks);
});
