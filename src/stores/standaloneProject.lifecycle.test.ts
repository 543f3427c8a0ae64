import { createFakeServices } from '@/dev/fakes/fakeServices';
import { buildProject, buildSong } from '@/dev/fixtures/buildProject';
import { openProject } from '@/dev/fixtures/openProject';
import { buildBinding, receiveMessages } from '@/test/midiInput';
import { getNoteOnTimesMs, recordEvents } from '@/test/sentEvents';

// These timers never advance, like those of a locked phone.
jest.useFakeTimers();

function startPlayback(spec = {}) {
  const services = createFakeServices();
  const events = recordEvents(services.core);
  const saveProject = jest.fn();
  const project = buildProject({
    tracks: [{ hits: 'x' }],
    remoteBindings: [buildBinding()],
    ...spec,
  });
  const stores = openProject(project, services, saveProject);
  stores.playbackStore.getState().play();
  services.core.advanceTime(50);
  return { ...stores, services, events, saveProject };
}

describe('in the background', () => {
  it('answers a binding', () => {
    const { services, events } = startPlayback();
    services.lifecycle.enterBackground();

    receiveMessages(services, 'B0 14 7F');
    services.core.advanceTime(4000);

    expect(getNoteOnTimesMs(events)).toEqual([0]);
  });

  it('saves a remote edit without a timer', () => {
    const { services, saveProject } = startPlayback();
    services.lifecycle.enterBackground();

    receiveMessages(services, 'B0 14 7F');

    expect(saveProject.mock.lastCall).toMatchObject([
      { patterns: [{ tracks: [{ muted: true }] }] },
    ]);
  });
});

describe('keep-awake', () => {
  it('is on while playing', () => {
    const { services } = startPlayback();

    expect(services.lifecycle.isKeptAwake).toBe(true);
  });

  it.each([
    ['Stop', ({ playbackStore }) => playbackStore.getState().stop()],
    ['an interruption that stops the transport', ({ services }) => services.transport.stop()],
  ])('is off after %s', (_description, endPlayback) => {
    const playback = startPlayback();

    endPlayback(playback);
    playback.services.core.advanceTime(10);

    expect(playback.services.lifecycle.isKeptAwake).toBe(false);
  });

  it('is off after the end of a song', () => {
    const { services } = startPlayback({ song: buildSong([[1, 1]], { loop: false }) });

    services.core.advanceTime(2500);

    expect(services.lifecycle.isKeptAwake).toBe(false);
  });
});
