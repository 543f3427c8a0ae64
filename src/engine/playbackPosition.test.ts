import { buildSong } from '@/dev/fixtures/buildProject';
import { createStepRange, formatStepHits, renderRange } from '@/test/engine';

const PATTERNS = [{ tracks: [{ hits: 'x' }] }, { tracks: [{ hits: 'x', mappingSlot: 1 }] }];
const ENTRIES = [
  [1, 2],
  [2, 1],
];

describe('a seek', () => {
  it('finds a short track where it would be after playing from the start', () => {
    const range = renderRange({ tracks: [{ length: 3, hits: 'x' }] }, createStepRange(16, 24));

    expect(formatStepHits(range)).toEqual(['36@18', '36@21']);
  });

  it('counts loops from the start', () => {
    const tracks = [{ steps: { 0: { on: true, condition: '4:4' } } }];

    expect(formatStepHits(renderRange({ tracks }, createStepRange(32, 96)))).toEqual(['36@48']);
  });

  it('finds the entry and repeat in pass 10,001 of a looped song', () => {
    const spec = { patterns: PATTERNS, song: buildSong(ENTRIES) };

    const range = renderRange(spec, createStepRange(480_010, 480_050));

    expect(formatStepHits(range)).toEqual(['36@480016', '38@480032', '36@480048']);
  });

  it('is silent past the end of an unlooped song', () => {
    const spec = { patterns: PATTERNS, song: buildSong(ENTRIES, { loop: false }) };

    expect(renderRange(spec, createStepRange(48, 200)).events).toEqual([]);
  });
});
