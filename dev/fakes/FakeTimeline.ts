import { getTicksPerSecond } from '@/src/project/meter';

const NANOSECONDS_PER_SECOND = 1e9;

/** A linear mapping between ticks and nanoseconds. */
export class FakeTimeline {
  tempo = 120;
  private anchorTick = 0;
  private anchorTimeNs = 0;

  setAnchor(tick: number, timeNs: number): void {
    this.anchorTick = tick;
    this.anchorTimeNs = timeNs;
  }

  getTick(timeNs: number): number {
    const elapsedNs = timeNs - this.anchorTimeNs;
    const elapsedTicks = (elapsedNs * getTicksPerSecond(this.tempo)) / NANOSECONDS_PER_SECOND;
    return this.anchorTick + Math.round(elapsedTicks);
  }

  getTimeNs(tick: number): number {
    const elapsedSeconds = (tick - this.anchorTick) / getTicksPerSecond(this.tempo);
    return this.anchorTimeNs + Math.round(elapsedSeconds * NANOSECONDS_PER_SECOND);
  }
}
