import { buildNote, CORES, startCore } from './coreHarness';

const CC_20 = { status: 0xb0, data1: 20, data2: 127 };

describe.each(CORES)('%s', (_, createCore) => {
  it('logs a sent message with its time since the first step', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 250 })]);

    core.advanceTime(300);

    expect(core.midiMonitor.readMessages('sent', 0)).toEqual([
      { sequenceNumber: 1, timeSeconds: 0.25, status: 0x99, data1: 36, data2: 100 },
    ]);
  });

  it('returns only the messages after a sequence number', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 0 })]);

    core.advanceTime(300);

    expect(core.midiMonitor.readMessages('sent', 1)).toMatchObject([
      { sequenceNumber: 2, status: 0x89 },
    ]);
  });

  it('keeps the last 500 of 600 messages', () => {
    const notes = Array.from({ length: 300 }, (__, index) =>
      buildNote(36, { startMs: 10 * index, durationMs: 5 }),
    );
    const core = startCore(createCore, notes);

    core.advanceTime(3000);

    expect(core.midiMonitor.readMessages('sent', 0)[0].sequenceNumber).toBe(101);
  });

  it('logs a received message', () => {
    const core = startCore(createCore);
    core.advanceTime(520);

    core.injectInput(CC_20);

    expect(core.midiMonitor.readMessages('received', 0)).toEqual([
      { ...CC_20, sequenceNumber: 1, timeSeconds: 0.5 },
    ]);
  });

  it('delivers only the input that arrives after subscribing', () => {
    const core = createCore();
    const listener = jest.fn();
    core.injectInput({ ...CC_20, data1: 19 });
    core.midiInput.onMessage(listener);

    core.injectInput(CC_20);

    expect(listener.mock.calls).toMatchObject([[CC_20]]);
  });
});
