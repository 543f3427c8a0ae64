import type { LinkService, LinkStatus, LocalNetworkAccess } from '@/src/services/network';

import { createEmitter } from './emitter';

export interface FakeLink extends LinkService {
  setStatus: (status: LinkStatus) => void;
}

/** Starts disabled. In place of LinkKit's view, `showSettings` toggles Link on and off. */
export function createFakeLink(): FakeLink {
  const statusChanges = createEmitter();
  let status: LinkStatus = 'disabled';

  function setStatus(nextStatus: LinkStatus): void {
    status = nextStatus;
    statusChanges.emit();
  }

  return {
    getStatus: () => status,
    onStatusChange: statusChanges.subscribe,
    showSettings: () => setStatus(status === 'disabled' ? 'enabled' : 'disabled'),
    setStatus,
  };
}

export interface FakeLocalNetwork extends LocalNetworkAccess {
  /** The user's answer to the system prompt, or their current choice in Settings. */
  decision: 'granted' | 'denied';
  requestCount: number;
  openSettingsCount: number;
}

export function createFakeLocalNetwork(): FakeLocalNetwork {
  const localNetwork: FakeLocalNetwork = {
    decision: 'granted',
    requestCount: 0,
    openSettingsCount: 0,
    requestAccess() {
      localNetwork.requestCount++;
      return Promise.resolve(localNetwork.decision);
    },
    openSystemSettings: () => localNetwork.openSettingsCount++,
  };
  return localNetwork;
}
