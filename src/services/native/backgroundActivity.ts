import type { StandaloneModule } from '@/modules/midi/src/standaloneModule';

import type { AppLifecycle } from '../device';
import type { Transport } from '../timing';

/**
 * Returns `transport` with background activity added. Silent audio keeps the app running while it
 * plays or while a Link peer can start it, and Link leaves the network when the app may suspend.
 */
export function addBackgroundActivity(
  transport: Transport,
  nativeModule: StandaloneModule,
  lifecycle: AppLifecycle,
): Transport {
  let isInForeground = true;
  let isLinkSelected = false;
  let isAudioActive = false;
  let isLinkActive = false;

  function updateActivity(): void {
    const canPeerStart =
      isLinkSelected &&
      nativeModule.getLinkStatus() === 'connected' &&
      nativeModule.isLinkStartStopSyncEnabled();
    const needsAudio = transport.getPosition().isPlaying || canPeerStart;
    const needsLink = isLinkSelected && (isInForeground || needsAudio);
    // Activation repeats, because an interruption can stop the audio without ever ending.
    if (needsAudio || isAudioActive) void nativeModule.setBackgroundAudioActive(needsAudio);
    if (needsLink !== isLinkActive) void nativeModule.setLinkActive(needsLink);
    isAudioActive = needsAudio;
    isLinkActive = needsLink;
  }

  function setForeground(nextIsInForeground: boolean): void {
    isInForeground = nextIsInForeground;
    updateActivity();
  }

  transport.onPositionUpdate(updateActivity);
  nativeModule.addListener('onLinkChange', updateActivity);
  lifecycle.onForeground(() => setForeground(true));
  lifecycle.onBackground(() => setForeground(false));

  return {
    ...transport,
    selectTimeline(timeline) {
      transport.selectTimeline(timeline);
      isLinkSelected = timeline === 'link';
      updateActivity();
    },
  };
}
