import { buildSong } from '@/dev/fixtures/buildProject';
import { setStepCount } from '@/src/project/patternEdits';
import { formatHits, listHitNotes, listHitTimesMs, playProject } from '@/test/playback';
import { formatEvents } from '@/test/sentEvents';

const BAR_MS = 500;

/** Each bar starts with one note, whose number is the pattern's slot. */
const PATTERNS = [1, 2, 3].map((note) => ({
  stepCount: 4,
  tracks: [{ hits: 'x', noteMode: 'fixed', note }],
}));

/** Plays `barCount` bars of the chain that `notation` describes as slot x repeats: "1x2 3x1". */
function playSong(notation, barCount, { patterns = PATTERNS, ...songFields } = {}) {
  const entries = notation.split(' ').map((entry) => entry.split('x').map(Number));
  return playProject({ patterns, song: buildSong(entries, songFields) }, barCount * BAR_MS);
}

describe('a chain', () => {
  it('advances after each repeat count and loops', () => {
    expect(listHitNotes(playSong('2x2 3x1 1x1', 7).events)).toEqual([2, 2, 3, 1, 2, 2, 3]);
  });

  it('is ignored while song mode is off', () => {
    expect(listHitNotes(playSong('2x1', 2, { enabled: false }).events)).toEqual([1, 1]);
  });

  it('gives each entry the bar length of its pattern', () => {
    const patterns = [PATTERNS[0], { ...PATTERNS[1], stepCount: 3, clockDivider: '1/8' }];

    const { events } = playSong('2x2 1x1', 5, { patterns });

    expect(formatHits(events)).toEqual(['2@0', '2@750', '1@1500', '2@2000']);
  });

  it.each([
    ['first', [0, 1500]],
    ['2:2', [500, 2000]],
  ])('counts the loops of a %s step from the start of each entry', (condition, expectedTimesMs) => {
    const patterns = [{ stepCount: 4, tracks: [{ steps: { 0: { on: true, condition } } }] }];

    expect(listHitTimesMs(playSong('1x3 1x3', 6, { patterns }).events)).toEqual(expectedTimesMs);
  });

  it('reports the entry and repeat that play', () => {
    expect(playSong('1x1 2x3', 2.5).getStatus()).toMatchObject({
      playingSlot: 2,
      playingEntryId: 'entry-1',
      playingRepeatIndex: 1,
      barIndex: 2,
    });
  });

  it('starts from its first entry on each Play', () => {
    const player = playSong('1x1 2x4', 1.5);

    player.stop();
    player.play();
    player.advanceTime(BAR_MS);

    expect(listHitNotes(player.events)).toEqual([1, 2, 1]);
  });
});

describe('an unlooped song', () => {
  it('plays once', () => {
    expect(listHitNotes(playSong('1x1 2x2', 8, { loop: false }).events)).toEqual([1, 2, 2]);
  });

  it.each([
    [16, true],
    [16.1, false],
  ])('of 16 bars has, after %d bars, isPlaying %s', (barCount, expected) => {
    expect(playSong('1x16', barCount, { loop: false }).getStatus().isPlaying).toBe(expected);
  });

  it('finishes a last step that swing moves past its end', () => {
    const patterns = [{ stepCount: 3, swing: 75, swingGrid: 8, tracks: [{ hits: '..x' }] }];

    const { events } = playSong('1x1', 2, { patterns, loop: false });

    expect(formatEvents(events)).toEqual(['99 24 64', '89 24 00']);
  });

  it('plays again after it has ended', () => {
    const player = playSong('1x1 2x1', 3, { loop: false });

    player.play();
    player.advanceTime(3 * BAR_MS);

    expect(listHitNotes(player.events)).toEqual([1, 2, 1, 2]);
  });

  it('continues when Loop is turned on in its last bar', () => {
    const player = playSong('1x1 2x1', 1.9, { loop: false });

    player.editProject(({ song }) => (song.loop = true));
    player.advanceTime(2 * BAR_MS);

    expect(listHitNotes(player.events)).toEqual([1, 2, 1, 2]);
  });
});

describe('in the second repeat of the middle entry of 1x1 2x3 3x1', () => {
  const newEntry = { id: 'new', patternSlot: 1, repeats: 1 };

  function listBarsAfterEdit(edit) {
    const player = playSong('1x1 2x3 3x1', 2.5);
    edit(player);
    player.advanceTime(4 * BAR_MS);
    return listHitNotes(player.events).slice(3);
  }

  it.each([
    ['raising its repeats', ({ entries }) => (entries[1].repeats = 4), [2, 2, 3, 1]],
    ['lowering its repeats', ({ entries }) => (entries[1].repeats = 1), [3, 1, 2, 3]],
    ['changing its slot', ({ entries }) => (entries[1].patternSlot = 1), [1, 3, 1, 1]],
    ['deleting it', ({ entries }) => entries.splice(1, 1), [3, 1, 3, 1]],
    ['deleting the previous entry', ({ entries }) => entries.splice(0, 1), [2, 3, 2, 2]],
    ['deleting the next entry', ({ entries }) => entries.splice(2, 1), [2, 1, 2, 2]],
    ['deleting it and the next entry', ({ entries }) => entries.splice(1, 2), [1, 1, 1, 1]],
    ['deleting every entry', ({ entries }) => entries.splice(0, 3), [2, 2, 2, 2]],
    ['inserting an entry before it', ({ entries }) => entries.unshift(newEntry), [2, 3, 1, 1]],
    ['reversing the chain', ({ entries }) => entries.reverse(), [2, 1, 3, 2]],
    ['turning Loop off', (song) => (song.loop = false), [2, 3]],
    ['turning song mode off', (song) => (song.enabled = false), [2, 2, 2, 2]],
  ])('%s takes effect at the next bar', (_, editSong, expectedSlots) => {
    const slots = listBarsAfterEdit((player) => player.editProject(({ song }) => editSong(song)));

    expect(slots).toEqual(expectedSlots);
  });

  it('deleting it after a reorder continues with its new successor', () => {
    const slots = listBarsAfterEdit((player) => {
      player.editProject(({ song }) => song.entries.reverse());
      player.editProject(({ song }) => song.entries.splice(1, 1));
    });

    expect(slots).toEqual([1, 3, 1, 3]);
  });

  it('selecting a slot leaves the song for that slot', () => {
    expect(listBarsAfterEdit((player) => player.selectSlot(1))).toEqual([1, 1, 1, 1]);
  });
});

it('finishes the bar of a deleted entry', () => {
  const patterns = [{ stepCount: 4, tracks: [{ hits: '...x' }] }, PATTERNS[1]];
  const player = playSong('1x4 2x1', 0.5, { patterns });

  player.editProject(({ song }) => song.entries.shift());
  player.advanceTime(BAR_MS);

  expect(formatHits(player.events)).toEqual(['36@375', '2@500']);
});

it('keeps the repeat count through a structural edit of the playing pattern', () => {
  const player = playSong('1x3 2x1', 0.5);

  player.editPattern(1, (pattern) => setStepCount(pattern, 2));
  player.advanceTime(2 * BAR_MS);

  expect(formatHits(player.events)).toEqual(['1@0', '1@500', '1@750', '2@1000']);
});

it('starts the song at the next bar when song mode is turned on', () => {
  const player = playSong('2x1 3x1', 0.5, { enabled: false });

  player.editProject(({ song }) => (song.enabled = true));
  player.advanceTime(2 * BAR_MS);

  expect(formatHits(player.events)).toEqual(['1@0', '2@500', '3@1000']);
});
