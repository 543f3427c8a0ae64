import { createSeededRandomSource } from '@/dev/fakes/fakeDevice';
import { flushPromises, launchLibrary } from '@/test/library';
import { recordEvents } from '@/test/sentEvents';

import { DocumentModel } from './DocumentModel';
import { createFaultyStorage } from './faultyStorage';

export const PROJECT_PREFIX = 'project:';
export const MAPPING_PREFIX = 'mapping-preset:';

/** Longer than the autosave delay, the retry delay and a queue of slow writes together. */
const SETTLE_TIME_MS = 60_000;

/** The standalone stores on a faulty disk, across launches, beside the model of that disk. */
export class AppSimulation {
  /** Shared by all launches, so that no id repeats. */
  random = createSeededRandomSource(1);

  constructor(storedValues) {
    this.storedValues = storedValues;
  }

  async launchApp() {
    this.model = new DocumentModel(this.storedValues);
    this.storage = createFaultyStorage(this.storedValues);
    this.library = await launchLibrary(this.storage, { random: this.random });
    this.events = recordEvents(this.library.services.core);
  }

  /** Terminates the process after at most `writeCount` more writes. */
  async terminateApp(writeCount) {
    Object.assign(this.storage, { isFailing: false, remainingWriteCount: writeCount });
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
    await this.verifyWrites();
    jest.clearAllTimers();
  }

  /** Ends the disk's faults and waits for every pending save. */
  async recoverStorage() {
    Object.assign(this.storage, { isFailing: false, writeDelayMs: 0 });
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
    await this.verifyWrites();
  }

  async advanceTime(durationMs) {
    this.library.services.core.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  /** Throws if a completed write stored anything that the model does not allow. */
  async verifyWrites() {
    await flushPromises();
    for (const { key, value } of this.storage.completedWrites.splice(0)) {
      const isModeled = key.startsWith(PROJECT_PREFIX) || key.startsWith(MAPPING_PREFIX);
      if (isModeled) this.model.commitWrite(key, value);
    }
  }
}
