import { buildNote, CORES, startCore } from './coreHarness';

describe.each(CORES)('%s', (_, createCore) => {
  it('sends a note and its note-off with exact timestamps', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 125, durationMs: 112.5 })]);

    core.advanceTime(500);

    expect(core.listOutput()).toEqual(['145: 99 24 64', '257.5: 89 24 00']);
  });

  it('sends no further than 20 ms ahead', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 125 })]);

    core.advanceTime(125);

    expect(core.listOutput()).toEqual([]);
  });

  it('sends the note-offs of a tick first, and then its events in buffer order', () => {
    const controlChange = { ...buildNote(74, { startMs: 100, durationMs: 0 }), status: 0xb9 };
    const core = startCore(createCore, [
      buildNote(42, { startMs: 0 }),
      buildNote(38, { startMs: 100 }),
      controlChange,
      buildNote(36, { startMs: 100 }),
    ]);

    core.advanceTime(101);

    expect(core.listOutput().slice(1)).toEqual([
      '120: 89 2A 00',
      '120: 99 26 64',
      '120: B9 4A 64',
      '120: 99 24 64',
    ]);
  });

  it('releases a retriggered pitch first, and holds the new note for its own duration', () => {
    const core = startCore(createCore, [
      buildNote(36, { startMs: 0 }),
      buildNote(36, { startMs: 50 }),
    ]);

    core.advanceTime(500);

    expect(core.listOutput()).toEqual([
      '20: 99 24 64',
      '70: 89 24 00',
      '70: 99 24 64',
      '170: 89 24 00',
    ]);
  });

  it('replaces the steps after the cursor', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 125 })]);
    core.advanceTime(125);

    core.replaceEvents([buildNote(38, { startMs: 125 })]);
    core.advanceTime(50);

    expect(core.listOutput()).toEqual(['145: 99 26 64']);
  });

  it('finishes a committed ratchet that a new buffer lacks', () => {
    const hits = [0, 60].map((startMs) =>
      buildNote(36, { stepStartMs: 0, startMs, durationMs: 50 }),
    );
    const core = startCore(createCore, hits);
    core.advanceTime(10);

    core.replaceEvents([]);
    core.advanceTime(500);

    expect(core.listOutput()).toEqual([
      '20: 99 24 64',
      '70: 89 24 00',
      '80: 99 24 64',
      '130: 89 24 00',
    ]);
  });

  it('does not repeat a committed step that a new buffer delays', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 125 })]);
    core.advanceTime(150);

    core.replaceEvents([buildNote(36, { stepStartMs: 125, startMs: 187.5 })]);
    core.advanceTime(500);

    expect(core.listOutput()).toEqual(['145: 99 24 64', '245: 89 24 00']);
  });

  it('ignores the current range of another run', () => {
    const core = startCore(createCore);

    core.replaceEvents([buildNote(36, { startMs: 125 })], 7);
    core.advanceTime(500);

    expect(core.listOutput()).toEqual([]);
  });

  it('sends a step whose buffer is up to 30 ms late, and skips an older one', () => {
    const core = startCore(createCore, [], { endMs: 50 });
    core.advanceTime(200);

    core.replaceEvents([buildNote(36, { startMs: 140 }), buildNote(38, { startMs: 160 })]);
    core.advanceTime(5);

    expect(core.listOutput()).toEqual(['180: 99 26 64']);
  });

  it('plays a preview note while stopped', () => {
    const core = startCore(createCore);
    core.transport.stop();

    core.dispatcher.sendPreviewNote(2, 60, 90);
    core.advanceTime(500);

    expect(core.listOutput()).toEqual(['0: 91 3C 5A', '150: 81 3C 00']);
  });

  it('releases a preview note before the next one', () => {
    const core = startCore(createCore);
    core.dispatcher.sendPreviewNote(1, 60, 100);
    core.advanceTime(50);

    core.dispatcher.sendPreviewNote(1, 62, 100);

    expect(core.listOutput()).toEqual(['0: 90 3C 64', '50: 80 3C 00', '50: 90 3E 64']);
  });
});
