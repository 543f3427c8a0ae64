import { createFakeCore } from '@/dev/fakes/fakeCore';
import { createFakeLifecycle } from '@/dev/fakes/fakeDevice';

import { addBackgroundActivity } from './backgroundActivity';

function setUpActivity({ timeline = 'internal', isStartStopSyncEnabled = false } = {}) {
  const core = createFakeCore();
  const lifecycle = createFakeLifecycle();
  const activity = { isAudioActive: false, isLinkActive: false };
  const nativeModule = {
    addListener: jest.fn(),
    getLinkStatus: () => 'connected',
    isLinkStartStopSyncEnabled: () => isStartStopSyncEnabled,
    setBackgroundAudioActive: (isActive) => (activity.isAudioActive = isActive),
    setLinkActive: (isActive) => (activity.isLinkActive = isActive),
  };
  const transport = addBackgroundActivity(core.transport, nativeModule, lifecycle);
  transport.selectTimeline(timeline);

  function requestTransport(methodName) {
    transport[methodName]();
    core.advanceTime(5);
  }

  return { activity, lifecycle, requestTransport };
}

it('runs the background audio while playing', () => {
  const { activity, requestTransport } = setUpActivity();

  requestTransport('start');

  expect(activity).toEqual({ isAudioActive: true, isLinkActive: false });
});

it('stops the background audio on Stop', () => {
  const { activity, requestTransport } = setUpActivity();
  requestTransport('start');

  requestTransport('stop');

  expect(activity.isAudioActive).toBe(false);
});

it('keeps Link active in the background while playing', () => {
  const { activity, lifecycle, requestTransport } = setUpActivity({ timeline: 'link' });
  requestTransport('start');

  lifecycle.enterBackground();

  expect(activity.isLinkActive).toBe(true);
});

it('deactivates Link in the background while stopped', () => {
  const { activity, lifecycle } = setUpActivity({ timeline: 'link' });

  lifecycle.enterBackground();

  expect(activity).toEqual({ isAudioActive: false, isLinkActive: false });
});

it('reactivates Link on return', () => {
  const { activity, lifecycle } = setUpActivity({ timeline: 'link' });
  lifecycle.enterBackground();

  lifecycle.enterForeground();

  expect(activity.isLinkActive).toBe(true);
});

it('stays active in the background while a peer can start playback', () => {
  const { activity, lifecycle } = setUpActivity({ timeline: 'link', isStartStopSyncEnabled: true });

  lifecycle.enterBackground();

  expect(activity).toEqual({ isAudioActive: true, isLinkActive: true });
});
