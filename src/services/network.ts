import type { Unsubscribe } from './subscription';

/**
 * - `unavailable`: the build has no LinkKit.
 * - `disabled`: the user has not enabled Link in its settings view.
 * - `enabled`: enabled, with no peers.
 * - `connected`: in a session with at least one peer.
 */
export type LinkStatus = 'unavailable' | 'disabled' | 'enabled' | 'connected';

export interface LinkService {
  getStatus: () => LinkStatus;
  onStatusChange: (listener: () => void) => Unsubscribe;
  /** Presents LinkKit's settings view, the only control that can enable Link. */
  showSettings: () => void;
}

export interface LocalNetworkAccess {
  /** Resolves with the user's decision. The first call makes the system ask for it. */
  requestAccess: () => Promise<'granted' | 'denied'>;
  openSystemSettings: () => void;
}
