import { buildSong } from '@/dev/fixtures/buildProject';

import { createHostWithProject, HOST_FORMATS } from './simulatedHost';

const ONE_BAR_CYCLE = { isCycling: true, cycleStartBeat: 0, cycleEndBeat: 4 };
const KICK_AND_SNARE_PATTERNS = [
  { tracks: [{ hits: 'x' }] },
  { tracks: [{ hits: 'x', mappingSlot: 1 }] },
];

function listHitTimesMs(host, note) {
  return host
    .listHits()
    .filter(([hitNote]) => hitNote === note)
    .map(([, timeMs]) => timeMs);
}

describe.each(HOST_FORMATS)(
  '100 passes of a one-bar cycle at $sampleRate Hz in blocks of $blockSize',
  (format) => {
    // At this tempo a bar is no whole number of samples, so every wrap falls inside a block.
    const TEMPO = 293;
    const BAR_MS = 240_000 / TEMPO;
    let host;

    beforeAll(() => {
      const tracks = [
        { hits: 'x' },
        { steps: { 4: { on: true, condition: '2:2' } } },
        { hits: 'x.x.x.x.x.x.x.x.', mutation: { auto: { mode: 'vary', intervalBarCount: 1 } } },
      ];
      host = createHostWithProject({ tracks }, { ...format, jitterSamples: 2 });
      host.start({ ...ONE_BAR_CYCLE, tempo: TEMPO });
      host.renderBeats(399.9);
    });

    it('give 100 downbeats', () => {
      expect(listHitTimesMs(host, 36)).toHaveLength(100);
    });

    it('give 50 hits of a 2:2 step', () => {
      expect(listHitTimesMs(host, 38)).toHaveLength(50);
    });

    it('keep auto mutation advancing', () => {
      const steps = listHitTimesMs(host, 42).map((timeMs) => Math.round((16 * timeMs) / BAR_MS));
      const lastBars = Array.from({ length: 20 }, (_, index) =>
        steps
          .filter((step) => Math.floor(step / 16) === 80 + index)
          .map((step) => step % 16)
          .join(),
      );

      expect(new Set(lastBars).size).toBeGreaterThan(10);
    });
  },
);

it('repeats the song entries inside the cycle', () => {
  const host = createHostWithProject({
    patterns: KICK_AND_SNARE_PATTERNS,
    song: buildSong([
      [1, 2],
      [2, 4],
    ]),
  });
  host.start({ beat: 4, isCycling: true, cycleStartBeat: 4, cycleEndBeat: 12 });

  host.renderBeats(16);

  expect(host.listHits()).toEqual([
    [36, 0],
    [38, 2000],
    [36, 4000],
    [38, 6000],
  ]);
});

it('restarts an unlooped song that ended inside the cycle', () => {
  const host = createHostWithProject({
    patterns: KICK_AND_SNARE_PATTERNS,
    song: buildSong([[1, 1]], { loop: false }),
  });
  host.start({ isCycling: true, cycleEndBeat: 8 });

  host.renderBeats(16);

  expect(listHitTimesMs(host, 36)).toEqual([0, 4000]);
});

it('continues on time into the next song entry when the cycle is turned off', () => {
  const host = createHostWithProject({
    patterns: KICK_AND_SNARE_PATTERNS,
    song: buildSong([
      [1, 1],
      [2, 4],
    ]),
  });
  host.start(ONE_BAR_CYCLE);
  host.renderBeats(10);

  host.transport.isCycling = false;
  host.renderBeats(4);

  expect(host.listHits()).toEqual([
    [36, 0],
    [36, 2000],
    [36, 4000],
    [38, 6000],
  ]);
});

it('ignores a cycle that ends where playback starts', () => {
  const host = createHostWithProject({
    patterns: KICK_AND_SNARE_PATTERNS,
    song: buildSong([
      [1, 1],
      [2, 4],
    ]),
  });
  host.start({ ...ONE_BAR_CYCLE, beat: 4 });

  host.renderBeats(8);

  expect(host.listHits()).toEqual([
    [38, 0],
    [38, 2000],
  ]);
});

it('applies a queued slot at the wrap of a half-bar cycle', () => {
  const host = createHostWithProject({ patterns: KICK_AND_SNARE_PATTERNS });
  host.start({ isCycling: true, cycleEndBeat: 2 });
  host.renderBeats(1);

  host
    .getProjectStores()
    .projectStore.getState()
    .editProject((draft) => (draft.activeSlot = 2));
  host.renderBeats(2);

  expect(host.listHits()).toEqual([
    [36, 0],
    [38, 1000],
  ]);
});
