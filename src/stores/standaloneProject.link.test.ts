import { createFakeServices } from '@/dev/fakes/fakeServices';
import { buildProject } from '@/dev/fixtures/buildProject';
import { openProject } from '@/dev/fixtures/openProject';

/** Opens a 120 BPM Link project while the transport is at 100 BPM. */
function openLinkProject(linkStatus, spec = {}) {
  const services = createFakeServices();
  services.transport.setTempo(100);
  services.link.setStatus(linkStatus);
  jest.spyOn(services.transport, 'setTempo');
  jest.spyOn(services.transport, 'selectTimeline');
  return openProject(buildProject({ clockSource: 'link', ...spec }), services);
}

describe('opening a project', () => {
  it('proposes no tempo to connected peers', () => {
    const { transport } = openLinkProject('connected').services;

    expect(transport.setTempo).not.toHaveBeenCalled();
  });

  it('with the internal clock never selects the timeline of the peers', () => {
    const { transport } = openLinkProject('connected', { clockSource: 'internal' }).services;

    expect(transport.selectTimeline.mock.calls).toEqual([['internal']]);
  });
});

it('reports no dropped session to a project on the internal clock', () => {
  const { services, toastStore } = openLinkProject('connected', { clockSource: 'internal' });

  services.link.setStatus('enabled');

  expect(toastStore.getState().toast).toBeNull();
});
