import { listBeatPositions } from './beatPositions';

const LEVEL_SYMBOLS = {
  downbeat: 'D',
  beat: 'B',
  backbeat: 'b',
  eighth: '+',
  sixteenth: '-',
  finer: '.',
};

it.each([
  [4, 4, '1/16', 'D-+-b-+-B-+-b-+-D'],
  [4, 4, '1/32', 'D.-.+.-.b'],
  [4, 4, '1/2', 'DBDB'],
  [4, 4, '1/8T', 'D-+b-+B-+b-+D'],
  [4, 4, '1/16T', 'D--+--b'],
  [3, 4, '1/8', 'D+b+B+D'],
  [2, 2, '1/8', 'D-+-b-+-D'],
  [6, 8, '1/16', 'D-+-+-b-+-+-D'],
  [12, 8, '1/8', 'D++b++B++b++D'],
  [7, 8, '1/8', 'D+b+B++D'],
  [5, 16, '1/16', 'D+b++D'],
  [1, 8, '1/16', 'D+D+'],
])('%i/%i with divider %s has the levels %s', (tsNum, tsDen, clockDivider, expected) => {
  const positions = listBeatPositions({ tsNum, tsDen, clockDivider }, expected.length);

  expect(positions.map(({ level }) => LEVEL_SYMBOLS[level]).join('')).toBe(expected);
});

it('counts beats across measures', () => {
  const positions = listBeatPositions({ tsNum: 7, tsDen: 8, clockDivider: '1/8' }, 10);

  expect(positions.map(({ beatIndex }) => beatIndex)).toEqual([0, 0, 1, 1, 2, 2, 2, 3, 3, 4]);
});

it('ranks a triplet step that lands on an eighth of 6/8 as an eighth', () => {
  expect(listBeatPositions({ tsNum: 6, tsDen: 8, clockDivider: '1/8T' }, 4)[3].level).toBe(
    'eighth',
  );
});
