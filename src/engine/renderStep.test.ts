import { clearLocks } from '@/src/project/stepEdits';
import { getRunTimeMs, listHitNotes, listHitTimesMs, playProject } from '@/test/playback';
import { formatEvents, isNoteOff } from '@/test/sentEvents';

const CC_LOCKS = [{ cc: 74, value: 100 }];

function buildSpec(stepFields, trackFields = {}) {
  return { tracks: [{ steps: { 0: { on: true, ...stepFields } }, ...trackFields }] };
}

function playFirstStep(stepFields, trackFields = {}) {
  return playProject(buildSpec(stepFields, trackFields), 125).events;
}

/** Plays a one-step track `passCount` times and returns the number of note-ons. */
function countHits(stepFields, passCount) {
  const { events } = playProject(
    { ...buildSpec(stepFields, { length: 1 }), tempo: 300 },
    passCount * 50,
  );
  return listHitNotes(events).length;
}

describe('notes', () => {
  it.each([
    [1, ['90 24 07', '80 24 00']],
    [16, ['9F 24 07', '8F 24 00']],
  ])('sends the step’s velocity on channel %i', (channel, expectedBytes) => {
    expect(formatEvents(playFirstStep({ velocity: 7 }, { channel }))).toEqual(expectedBytes);
  });

  it.each([
    ['a fixed note', { noteMode: 'fixed', note: 0 }, 0],
    ['a mapping slot', { mappingSlot: 1, note: 99 }, 38],
    ['no mapping slot', { mappingSlot: null, note: 99 }, 36],
    ['a scale step without a degree', { noteMode: 'scale', scaleRoot: 2, octave: 3 }, 50],
  ])('resolves %s', (_, trackFields, expectedNote) => {
    expect(listHitNotes(playFirstStep({}, trackFields))).toEqual([expectedNote]);
  });

  it.each([
    ['lacks the slot', { name: 'Kit', slots: [{ label: 'Kick', note: 60 }] }],
    ['is absent', null],
  ])('plays note 36 when the mapping %s', (_, activeMapping) => {
    const spec = { ...buildSpec({}, { mappingSlot: 1 }), activeMappingId: null, activeMapping };

    expect(listHitNotes(playProject(spec, 125).events)).toEqual([36]);
  });

  it.each([
    [12, ['B9 4A 64', '99 7F 64', '89 7F 00']],
    [13, ['B9 4A 64']],
  ])('sends degree %i of C major in octave 8 as %j', (scaleDegree, expectedBytes) => {
    const events = playFirstStep(
      { scaleDegree, ccLocks: CC_LOCKS },
      { noteMode: 'scale', octave: 8 },
    );

    expect(formatEvents(events)).toEqual(expectedBytes);
  });
});

describe('ratchets', () => {
  it.each([
    [2, [0, 62.5]],
    [3, [0, 41.666667, 83.333333]],
    [4, [0, 31.25, 62.5, 93.75]],
    [5, [0, 25, 50, 75, 100]],
    [8, [0, 15.625, 31.25, 46.875, 62.5, 78.125, 93.75, 109.375]],
  ])('spaces %i hits evenly inside the step', (ratchet, expectedTimesMs) => {
    expect(listHitTimesMs(playFirstStep({ ratchet }))).toEqual(expectedTimesMs);
  });

  it.each([
    [1, [112.5]],
    [2, [56.25, 118.75]],
  ])('releases each of %i hits at nine tenths of its length', (ratchet, expectedTimesMs) => {
    expect(playFirstStep({ ratchet }).filter(isNoteOff).map(getRunTimeMs)).toEqual(expectedTimesMs);
  });

  it('repeats the note with its velocity, but not the CC', () => {
    const events = playFirstStep({ ratchet: 2, velocity: 7, ccLocks: CC_LOCKS });

    expect(formatEvents(events)).toEqual([
      'B9 4A 64',
      '99 24 07',
      '89 24 00',
      '99 24 07',
      '89 24 00',
    ]);
  });
});

describe('probability', () => {
  it.each([
    [0, 0, 0],
    [1, 1, 20],
    [25, 205, 295],
    [99, 980, 999],
    [100, 1000, 1000],
  ])('%i fires between %i and %i times in 1000 passes', (probability, minCount, maxCount) => {
    const hitCount = countHits({ probability }, 1000);

    expect(hitCount).toBeGreaterThanOrEqual(minCount);
    expect(hitCount).toBeLessThanOrEqual(maxCount);
  });

  it('is rolled once for all hits of a ratchet', () => {
    const stepCount = countHits({ probability: 50 }, 100);

    expect(countHits({ probability: 50, ratchet: 7 }, 100)).toBe(7 * stepCount);
  });

  it('is rolled separately for each track', () => {
    const track = { length: 1, steps: { 0: { on: true, probability: 50 } } };

    const { events } = playProject({ tracks: [track, track] }, 4000);

    const listNoteTimesMs = (note) => listHitTimesMs(events.filter(({ data1 }) => data1 === note));
    expect(listNoteTimesMs(36)).not.toEqual(listNoteTimesMs(38));
  });
});

describe('CC locks', () => {
  it('precede the note in list order', () => {
    const events = playFirstStep({ ccLocks: [...CC_LOCKS, { cc: 1, value: 0 }] });

    expect(formatEvents(events)).toEqual(['B9 4A 64', 'B9 01 00', '99 24 64', '89 24 00']);
  });

  it('share the timestamp of a swung note', () => {
    const tracks = [{ steps: { 1: { on: true, ccLocks: CC_LOCKS } } }];

    const { events } = playProject({ patterns: [{ swing: 75, tracks }] }, 200);

    expect(events.map(getRunTimeMs)).toEqual([187.5, 187.5]);
  });

  it('are sent by a step that is off, on every pass', () => {
    const { events } = playProject(buildSpec({ on: false, ccLocks: CC_LOCKS }), 4000);

    expect(formatEvents(events)).toEqual(['B9 4A 64', 'B9 4A 64']);
  });

  it.each([
    ['mute', {}, { muted: true }],
    ['the condition', { condition: '2:2' }, {}],
    ['probability', { probability: 0 }, {}],
  ])('are gated by %s', (_, stepFields, trackFields) => {
    expect(playFirstStep({ ccLocks: CC_LOCKS, ...stepFields }, trackFields)).toEqual([]);
  });

  it('are not sent on the pass after "Clear locks"', () => {
    const player = playProject(buildSpec({ ccLocks: CC_LOCKS }), 1000);

    player.stepEditor.editStep('track-1-0', 0, clearLocks);
    player.advanceTime(1050);

    expect(formatEvents(player.events)).toEqual(['B9 4A 64', '99 24 64', '89 24 00', '99 24 64']);
  });
});
