import { buildProject, buildSong } from '@/dev/fixtures/buildProject';

import { describeSongLength } from './describeSongLength';

const patterns = [{}, { stepCount: 12, clockDivider: '1/16T' }];

it.each([
  [[[1, 1]], 120, '1 bar · 0:02 at 120 BPM'],
  [[[1, 16]], 60, '16 bars · 1:04 at 60 BPM'],
  [[[1, 15]], 60.2, '15 bars · 1:00 at 60.2 BPM'],
  [
    [
      [1, 4],
      [2, 3],
    ],
    120,
    '7 bars · 0:11 at 120 BPM',
  ],
])('describes the entries %j at tempo %d', (entries, tempo, expectedText) => {
  const project = buildProject({ patterns, song: buildSong(entries) });

  expect(describeSongLength(project, tempo)).toBe(expectedText);
});
