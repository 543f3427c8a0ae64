import { buildPattern } from '@/dev/fixtures/buildProject';

import { createPatternPreview } from './patternPreview';

it('omits the tracks that have no visible hit', () => {
  const pattern = buildPattern({ stepCount: 4, tracks: [{}, { hits: '....x' }, { hits: 'x.x' }] });

  expect(createPatternPreview(pattern)).toEqual([{ trackIndex: 2, hits: 'x.x.' }]);
});

it('has at most 5 rows of 16 steps', () => {
  const pattern = buildPattern({ stepCount: 32, tracks: Array(6).fill({ hits: 'x' }) });

  expect(createPatternPreview(pattern).map(({ hits }) => hits.length)).toEqual([
    16, 16, 16, 16, 16,
  ]);
});
