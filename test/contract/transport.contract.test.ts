import { buildNote, CORES, startCore, TICKS_PER_MS } from './coreHarness';

describe.each(CORES)('%s', (_, createCore) => {
  it('reports the audible tick 20 ms behind the cursor', () => {
    const core = startCore(createCore);

    core.advanceTime(520);

    expect(core.transport.getPosition()).toEqual({
      isPlaying: true,
      tempo: 120,
      runId: 1,
      runStartTick: 0,
      tick: 10_080_000,
      cursorTick: 10_483_200,
      cycle: null,
      wrapOffsetTicks: 0,
    });
  });

  it('releases the sounding notes and drops the queued ones on stop', () => {
    const core = startCore(createCore, [
      buildNote(36, { startMs: 0 }),
      buildNote(38, { stepStartMs: 0, startMs: 60 }),
    ]);
    core.advanceTime(10);

    core.transport.stop();
    core.advanceTime(500);

    expect(core.listOutput()).toEqual(['20: 99 24 64', '30: 89 24 00']);
  });

  it('begins the next run at tick 0', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 0 })]);
    core.advanceTime(300);
    core.transport.stop();

    core.transport.start();
    core.advanceTime(10);

    expect(core.listOutput()).toEqual(['20: 99 24 64', '120: 89 24 00', '320: 99 24 64']);
  });

  it('changes the tempo from the cursor on', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 200 })]);
    core.advanceTime(100);

    core.transport.setTempo(60);
    core.advanceTime(1000);

    expect(core.listOutput()).toEqual(['320: 99 24 64', '520: 89 24 00']);
  });

  it('keeps tempo and position when the timeline changes without peers', () => {
    const core = startCore(createCore, [buildNote(36, { startMs: 200 })]);
    core.advanceTime(100);

    core.transport.selectTimeline('link');
    core.advanceTime(150);

    expect(core.listOutput()).toEqual(['220: 99 24 64']);
  });

  it('stops by itself at the end of a song', () => {
    const core = startCore(createCore, [], { stopMs: 250 });

    core.advanceTime(255);

    expect(core.transport.getPosition().isPlaying).toBe(false);
  });

  it('finishes a note that swing moved past the end of a song', () => {
    const core = startCore(createCore, [buildNote(36, { stepStartMs: 200, startMs: 260 })], {
      stopMs: 250,
    });

    core.advanceTime(1000);

    expect(core.listOutput()).toEqual(['280: 99 24 64', '380: 89 24 00']);
  });

  it.each([
    { elapsedMs: 100, expectedCount: 0 },
    { elapsedMs: 105, expectedCount: 1 },
    { elapsedMs: 5000, expectedCount: 1 },
  ])(
    'has sent $expectedCount updates for a request at 100 ms after $elapsedMs ms',
    ({ elapsedMs, expectedCount }) => {
      const core = startCore(createCore);
      const listener = jest.fn();
      core.advanceTime(5);
      core.transport.onPositionUpdate(listener);

      core.transport.requestPositionUpdate(100 * TICKS_PER_MS);
      core.advanceTime(elapsedMs - 5);

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    ['start', (transport) => transport.start()],
    ['stop', (transport) => transport.stop()],
    ['tempo change', (transport) => transport.setTempo(90)],
  ])('sends one update after a %s', (__, changeTransport) => {
    const core = startCore(createCore);
    const listener = jest.fn();
    core.advanceTime(5);
    core.transport.onPositionUpdate(listener);

    changeTransport(core.transport);
    core.advanceTime(100);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
