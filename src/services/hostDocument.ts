import type { Unsubscribe } from './subscription';

/** The Project JSON that native code hands to the host whenever the host saves. */
export interface HostDocument {
  /** Returns `null` for a new instance. */
  readState: () => string | null;
  /** Ignored while a state that the host restored has not been read. */
  writeState: (json: string) => void;
  /** Calls `listener` after the host has replaced the state. */
  onRestore: (listener: () => void) => Unsubscribe;
}
