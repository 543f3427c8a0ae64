import type { EventRange, SequencerEvent } from '@/src/engine/events';
import {
  createStatusByte,
  getChannel,
  getMessageType,
  NOTE_OFF,
  NOTE_ON,
} from '@/src/project/midiStatus';
import type { MidiMessage } from '@/src/services/midi';
import type { EventBuffer } from '@/src/services/timing';

export function createNoteOff({ status, data1 }: MidiMessage): MidiMessage {
  return { status: createStatusByte(NOTE_OFF, getChannel(status)), data1, data2: 0 };
}

function getReleaseTick(note: SequencerEvent): number {
  return note.tick + note.durationTicks;
}

/** The behavior of the C++ `EventDispatcher`, without its real-time constraints. */
export class FakeDispatcher {
  buffer: EventBuffer = { runId: 0, currentRange: null, jumpRanges: [] };
  runId = 0;
  cursorTick = 0;
  private queuedEvents: SequencerEvent[] = [];
  private soundingNotes: SequencerEvent[] = [];

  constructor(private readonly sendMessage: (message: MidiMessage, tick: number) => void) {}

  beginRun(): void {
    this.runId++;
    this.cursorTick = 0;
  }

  /** Drops the queued events and releases the sounding notes at `tick`. */
  endRun(tick: number): void {
    this.queuedEvents = [];
    this.soundingNotes.sort(
      (left, right) => left.status - right.status || left.data1 - right.data1,
    );
    this.releaseNotes(
      () => true,
      () => tick,
    );
    this.cursorTick = 0;
  }

  /** Sends everything due before `endTick`, skipping steps that start before `oldestTick`. */
  dispatchUntil(endTick: number, oldestTick: number): void {
    this.commitSteps(Math.max(this.cursorTick, oldestTick), endTick);
    const dueEvents = this.queuedEvents.filter(({ tick }) => tick < endTick);
    this.queuedEvents = this.queuedEvents.filter(({ tick }) => tick >= endTick);
    for (const event of dueEvents.sort((left, right) => left.tick - right.tick)) {
      this.sendEvent(event);
    }
    this.releaseNotes((note) => getReleaseTick(note) < endTick, getReleaseTick);
  }

  hasSongEnded(): boolean {
    const isDrained = this.queuedEvents.length === 0 && this.soundingNotes.length === 0;
    return isDrained && this.cursorTick > (this.findRange()?.stopTick ?? Infinity);
  }

  private findRange(): EventRange | undefined {
    const { runId, currentRange, jumpRanges } = this.buffer;
    if (runId === this.runId && currentRange !== null) return currentRange;
    return jumpRanges.find(({ startTick }) => startTick === 0);
  }

  private commitSteps(startTick: number, endTick: number): void {
    const range = this.findRange();
    this.cursorTick = Math.max(startTick, Math.min(endTick, range?.endTick ?? 0));
    for (const event of range?.events ?? []) {
      if (event.stepStartTick >= this.cursorTick) break;
      if (event.stepStartTick >= startTick) this.queuedEvents.push(event);
    }
  }

  private sendEvent(event: SequencerEvent): void {
    const { status, data1, data2, tick } = event;
    this.releaseNotes((note) => getReleaseTick(note) <= tick, getReleaseTick);
    if (getMessageType(status) === NOTE_ON) {
      this.releaseNotes(
        (note) => note.status === status && note.data1 === data1,
        () => tick,
      );
      this.soundingNotes.push(event);
    }
    this.sendMessage({ status, data1, data2 }, tick);
  }

  private releaseNotes(
    predicate: (note: SequencerEvent) => boolean,
    getTick: (note: SequencerEvent) => number,
  ): void {
    const releasedNotes = this.soundingNotes.filter(predicate);
    this.soundingNotes = this.soundingNotes.filter((note) => !predicate(note));
    for (const note of releasedNotes.sort((left, right) => getTick(left) - getTick(right))) {
      this.sendMessage(createNoteOff(note), getTick(note));
    }
  }
}
