import { PROCESS_INTERVAL_MS, type SimulatedCore } from './simulatedCore';

/** Makes the core's simulated clock follow `performance.now()`. */
export function runInRealTime(core: Pick<SimulatedCore, 'advanceTime'>): void {
  let previousTimeMs = performance.now();
  setInterval(() => {
    const timeMs = performance.now();
    core.advanceTime(timeMs - previousTimeMs);
    previousTimeMs = timeMs;
  }, PROCESS_INTERVAL_MS);
}
