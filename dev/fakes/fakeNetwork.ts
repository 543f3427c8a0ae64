import type { LinkService, LinkStatus, LocalNetworkAccess } from '@/src/services/network';
import type { Unsubscribe } from '@/src/services/subscription';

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
  /** Changes `decision` and notifies `onDecisionChange`. The app learns of it only by asking. */
  setDecision: (decision: 'granted' | 'denied') => void;
  onDecisionChange: (listener: () => void) => Unsubscribe;
}

export function createFakeLocalNetwork(): FakeLocalNetwork {
  const decisionChanges = createEmitter();
  const localNetwork: FakeLocalNetwork = {
    decision: 'granted',
    requestCount: 0,
    openSettingsCount: 0,
    requestAccess() {
      localNetwork.requestCount++;
      return Promise.resolve(localNetwork.decision);
    },
    openSystemSettings: () => localNetwork.openSettingsCount++,
    onDecisionChange: decisionChanges.subscribe,
    setDecision(decision) {
      localNetwork.decision = decision;
      decisionChanges.emit();
    },
  };
  return localNetwork;
}
