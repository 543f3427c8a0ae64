import type { Unsubscribe } from './subscription';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileExchange {
  /** Offers `text` as a JSON file in the share sheet. Resolves also when the user cancels. */
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves with `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface Haptics {
  /** A detent of a slider, picker or pill. */
  playSelection: () => void;
  /** A button with an immediate effect, or the start of a drag or long press. */
  playImpact: () => void;
  /** A refused action. */
  playWarning: () => void;
}

export interface RandomSource {
  createId: () => string;
  /** Returns an unsigned 32-bit integer. */
  createSeed: () => number;
}

export interface AppLifecycle {
  onBackground: (listener: () => void) => Unsubscribe;
  onForeground: (listener: () => void) => Unsubscribe;
  setKeepAwake: (isEnabled: boolean) => void;
}
