import type { RemoteAction } from '@/src/project/options';

export const REMOTE_ACTION_LABELS: Record<RemoteAction, string> = {
  selectPattern: 'Select pattern',
  muteTrack: 'Mute track',
};

export const NETWORK_DENIED_REASON = 'Turn on Local Network for Mutabeat in Settings to use this.';
