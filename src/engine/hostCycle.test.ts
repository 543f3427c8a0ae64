import { buildSong } from '@/dev/fixtures/buildProject';
import { createStepRange, formatStepHits, renderRange, STEP_TICKS } from '@/test/engine';

const FIRST_BAR = createStepRange(0, 16);
const PATTERNS = [0, 1, 2].map((mappingSlot) => ({ tracks: [{ hits: 'x', mappingSlot }] }));
const ENTRIES = [1, 2, 3].map((patternSlot) => [patternSlot, 1]);

/** Returns the zero-based steps that sound in one pass of a one-bar cycle. */
function listPassSteps(trackSpec, passIndex) {
  return renderRange({ tracks: [trackSpec] }, createStepRange(0, 16 * (passIndex + 1)), FIRST_BAR)
    .events.map(({ tick }) => tick / STEP_TICKS - 16 * passIndex)
    .filter((stepIndex) => stepIndex >= 0);
}

describe('the position follows the host', () => {
  it('restarts a short track at each wrap', () => {
    const spec = { tracks: [{ length: 7, hits: 'x' }] };

    const range = renderRange(spec, createStepRange(0, 24), FIRST_BAR);

    expect(formatStepHits(range)).toEqual(['36@0', '36@7', '36@14', '36@16', '36@23']);
  });

  it('repeats a cycle that lies inside the bar', () => {
    const spec = { tracks: [{ hits: 'x...x...x' }] };

    const range = renderRange(spec, createStepRange(0, 14), createStepRange(3, 8));

    expect(formatStepHits(range)).toEqual(['36@0', '36@4', '36@9']);
  });

  it('repeats a cycle that is not a whole number of steps', () => {
    const spec = { tracks: [{ hits: 'xx' }] };

    const range = renderRange(spec, createStepRange(0, 5), createStepRange(0.5, 2));

    expect(formatStepHits(range)).toEqual(['36@0', '36@1', '36@2.5', '36@4']);
  });

  it('returns to the song entry at the cycle’s start', () => {
    const spec = { patterns: PATTERNS, song: buildSong(ENTRIES) };

    const range = renderRange(spec, createStepRange(0, 80), createStepRange(16, 48));

    expect(formatStepHits(range)).toEqual(['36@0', '38@16', '42@32', '38@48', '42@64']);
  });

  it('replays an unlooped song that ends inside the cycle', () => {
    const spec = { patterns: PATTERNS, song: buildSong([[2, 1]], { loop: false }) };

    const range = renderRange(spec, createStepRange(0, 64), createStepRange(0, 32));

    expect(formatStepHits(range)).toEqual(['38@0', '38@32']);
  });

  it('ignores a cycle that ends where the run starts', () => {
    const spec = { patterns: PATTERNS, song: buildSong(ENTRIES) };

    const range = renderRange(spec, createStepRange(16, 48), FIRST_BAR);

    expect(formatStepHits(range)).toEqual(['38@16', '42@32']);
  });
});

describe('in a one-bar cycle', () => {
  it.each([
    ['first', ['36@0']],
    ['2:2', ['36@16', '36@48']],
    ['3:4', ['36@32']],
  ])('a %s step keeps counting loops', (condition, expectedHits) => {
    const spec = { tracks: [{ steps: { 0: { on: true, condition } } }] };

    const range = renderRange(spec, createStepRange(0, 64), FIRST_BAR);

    expect(formatStepHits(range)).toEqual(expectedHits);
  });

  it.each([
    ['probability', { length: 1, steps: { 0: { on: true, probability: 50 } } }],
    [
      'auto mutation',
      { hits: 'x.x.x.x.x.x.', mutation: { auto: { mode: 'vary', intervalBarCount: 1 } } },
    ],
  ])('%s differs between passes', (_, trackSpec) => {
    expect(listPassSteps(trackSpec, 1)).not.toEqual(listPassSteps(trackSpec, 0));
  });
});
