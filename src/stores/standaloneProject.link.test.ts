import { createFakeServices } from '@/dev/fakes/fakeServices';
import { buildProject } from '@/dev/fixtures/buildProject';
import { openProject } from '@/dev/fixtures/openProject';
import { getNoteOnTimesMs, recordEvents } from '@/test/sentEvents';

/** Opens a 120 BPM Link project while the transport is at 100 BPM. */
function openLinkProject(linkStatus, spec = {}) {
  const services = createFakeServices();
  services.transport.setTempo(100);
  services.link.setStatus(linkStatus);
  jest.spyOn(services.transport, 'setTempo');
  jest.spyOn(services.transport, 'setQuantum');
  jest.spyOn(services.transport, 'selectTimeline');
  return openProject(buildProject({ clockSource: 'link', ...spec }), services);
}

describe('opening a project', () => {
  it.each([
    ['connected', { clockKind: 'link', tempo: 100 }],
    ['enabled', { clockKind: 'link', tempo: 120 }],
    ['disabled', { clockKind: 'link', tempo: 120 }],
    ['unavailable', { clockKind: 'internal', tempo: 120 }],
  ])('while Link is %s gives %j', (linkStatus, expectedState) => {
    const { playbackStore } = openLinkProject(linkStatus);

    expect(playbackStore.getState()).toMatchObject(expectedState);
  });

  it('proposes no tempo to connected peers', () => {
    const { transport } = openLinkProject('connected').services;

    expect(transport.setTempo).not.toHaveBeenCalled();
  });

  it('with the internal clock never selects the timeline of the peers', () => {
    const { transport } = openLinkProject('connected', { clockSource: 'internal' }).services;

    expect(transport.selectTimeline.mock.calls).toEqual([['internal']]);
  });

  it('aligns Play to one measure of the time signature', () => {
    const { transport } = openLinkProject('connected', {
      patterns: [{ tsNum: 7, tsDen: 8 }],
    }).services;

    expect(transport.setQuantum).toHaveBeenLastCalledWith(3.5);
  });
});

describe('when the last peer leaves', () => {
  it('keeps the tempo and phase', () => {
    const { services, playbackStore } = openLinkProject('connected', {
      tracks: [{ hits: 'x...x...x...x...' }],
    });
    const events = recordEvents(services.core);
    playbackStore.getState().play();
    services.core.advanceTime(900);

    services.link.setStatus('enabled');
    services.core.advanceTime(1100);

    expect(getNoteOnTimesMs(events)).toEqual([0, 600, 1200, 1800]);
  });

  it('shows no notice to a project on the internal clock', () => {
    const { services, toastStore } = openLinkProject('connected', { clockSource: 'internal' });

    services.link.setStatus('enabled');

    expect(toastStore.getState().toast).toBeNull();
  });
});
