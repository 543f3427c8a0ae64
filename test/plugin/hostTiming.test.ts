import { buildSong } from '@/dev/fixtures/buildProject';
import { TWO_STEP } from '@/dev/fixtures/demoPatterns';

import { formatEvents, listSoundingNotes } from '../sentEvents';

import { createHostWithProject, HOST_FORMATS } from './simulatedHost';

const QUARTER_NOTES = { tracks: [{ hits: 'x...x...x...x...' }] };
const ONE_NOTE_PER_BEAT = {
  tracks: [{ hits: 'x' }, { hits: '....x' }, { hits: '........x' }, { hits: '............x' }],
};

describe.each(HOST_FORMATS)('at $sampleRate Hz in blocks of $blockSize', (format) => {
  function getMaxErrorSamples(events, expectedTimesMs) {
    expect(events).toHaveLength(expectedTimesMs.length);
    return Math.max(
      ...events.map(({ sample }, index) =>
        Math.abs(sample - (expectedTimesMs[index] * format.sampleRate) / 1000),
      ),
    );
  }

  it('keeps every event within one sample through beat jitter and a tempo change', () => {
    const host = createHostWithProject(QUARTER_NOTES, { ...format, jitterSamples: 3 });
    host.start();

    host.renderBeats(2);
    host.transport.tempo = 200;
    host.renderBeats(2);

    const expectedTimesMs = [0, 112.5, 500, 612.5, 1000, 1067.5, 1300, 1367.5];
    expect(getMaxErrorSamples(host.events, expectedTimesMs)).toBeLessThanOrEqual(1);
  });

  it('keeps swung ratchets within one sample', () => {
    const tracks = [{ steps: { 1: { on: true, ratchet: 2 } } }];
    const host = createHostWithProject({ patterns: [{ swing: 75, tracks }] }, format);
    host.start();

    host.renderBeats(1);

    expect(getMaxErrorSamples(host.events, [187.5, 215.625, 218.75, 246.875])).toBeLessThanOrEqual(
      1,
    );
  });

  it('keeps every event inside its block', () => {
    const host = createHostWithProject({ patterns: [TWO_STEP] }, { ...format, jitterSamples: 40 });
    host.start({ tempo: 133.33 });

    host.renderBeats(8);

    expect(new Set(host.events.map((event) => event.isInsideBlock))).toEqual(new Set([true]));
  });

  it('neither repeats nor loses a hit under jitter of a millisecond', () => {
    const host = createHostWithProject(
      { tracks: [{ hits: 'x'.repeat(16) }] },
      { ...format, jitterSamples: format.sampleRate / 1000 },
    );
    host.start({ beat: -1 });

    host.renderBeats(16.9);

    expect(host.listHits()).toHaveLength(64);
  });

  it.each([
    { beat: 0, beatCount: 1, expected: [[36, 0]] },
    { beat: 2, beatCount: 1, expected: [[42, 0]] },
    { beat: 402, beatCount: 1, expected: [[42, 0]] },
    { beat: -4, beatCount: 5, expected: [[36, 2000]] },
  ])(
    'sends the first hit exactly once after a start at beat $beat',
    ({ beat, beatCount, expected }) => {
      const host = createHostWithProject(ONE_NOTE_PER_BEAT, { ...format, jitterSamples: 2 });
      host.start({ beat });

      host.renderBeats(beatCount);

      expect(host.listHits()).toEqual(expected);
    },
  );

  it('releases every note on a stop', () => {
    const host = createHostWithProject(QUARTER_NOTES, format);
    host.start();
    host.renderBeats(0.1);

    host.transport.isMoving = false;
    host.renderBeats(0.01);

    expect(formatEvents(host.events)).toEqual(['99 24 64', '89 24 00']);
  });

  it('releases every note on a seek', () => {
    const host = createHostWithProject(QUARTER_NOTES, format);
    host.start();
    host.renderBeats(0.1);

    host.transport.beat = 40.5;
    host.renderBeats(0.01);

    expect(listSoundingNotes(host.events)).toEqual([]);
  });

  it('plays on time after a seek back to zero', () => {
    const host = createHostWithProject(ONE_NOTE_PER_BEAT, format);
    host.start({ beat: 101 });
    host.renderBeats(1);

    host.transport.beat = 0;
    host.renderBeats(1);

    expect(host.listHits()).toEqual([
      [38, 0],
      [36, 500],
    ]);
  });

  it('follows the step position after an unpredicted seek', () => {
    const host = createHostWithProject(ONE_NOTE_PER_BEAT, format);
    host.start();
    host.renderBeats(1);

    host.transport.beat = 402.5;
    host.renderBeats(2);

    expect(host.listHits()).toEqual([
      [36, 0],
      [46, 750],
      [36, 1250],
    ]);
  });

  it('follows the song position after a seek', () => {
    const patterns = [{ tracks: [{ hits: 'x' }] }, { tracks: [{ hits: 'x', mappingSlot: 1 }] }];
    const host = createHostWithProject(
      {
        patterns,
        song: buildSong([
          [1, 3],
          [2, 1],
        ]),
      },
      format,
    );
    host.start();
    host.renderBeats(1);

    host.transport.beat = 171;
    host.renderBeats(6);

    expect(host.listHits()).toEqual([
      [36, 0],
      [38, 1000],
      [36, 3000],
    ]);
  });

  it('renders offline what it plays in real time', () => {
    const tracks = TWO_STEP.tracks.map((track) => ({
      ...track,
      mutation: { auto: { mode: 'evolve', scope: 'both' } },
    }));
    const [realTimeEvents, offlineEvents] = [false, true].map((isOffline) => {
      const host = createHostWithProject({ tracks }, { ...format, isOffline });
      host.start();
      host.renderBeats(32);
      return host.events;
    });

    expect(offlineEvents.length).toBeGreaterThan(400);
    expect(offlineEvents).toEqual(realTimeEvents);
  });
});

it('sends a hit that an unpredicted seek lands on, late by the update latency', () => {
  const host = createHostWithProject(ONE_NOTE_PER_BEAT, { blockSize: 240 });
  host.start();
  host.renderBeats(1);

  host.transport.beat = 402;
  host.renderBeats(1);

  expect(host.listHits()).toEqual([
    [36, 0],
    [42, 510],
  ]);
});

it('waits for the steps of an unpredicted seek when offline', () => {
  const host = createHostWithProject(ONE_NOTE_PER_BEAT, { isOffline: true });
  host.start();
  host.renderBeats(1);

  host.transport.beat = 402;
  host.renderBeats(1);

  expect(host.listHits()).toEqual([
    [36, 0],
    [42, 500],
  ]);
});
