import { parseProject } from './parseProject';

/** Returns a version 1 document without any field that has a default, after applying `changes`. */
function buildDocument(changes = {}) {
  const step = {
    on: true,
    velocity: 90,
    probability: 100,
    condition: 'always',
    ratchet: 1,
    scaleDegree: null,
    ccLocks: [],
    ...changes.step,
  };
  const randomizer = {
    density: 50,
    velMin: 40,
    velMax: 80,
    probMin: 50,
    probMax: 90,
    ratchetMax: 1,
    mutateAmount: 10,
    ...changes.randomizer,
  };
  const track = {
    id: 'track',
    name: 'Clave',
    channel: 1,
    length: 6,
    muted: false,
    noteMode: 'fixed',
    note: 75,
    mappingSlot: null,
    scaleRoot: 0,
    scaleType: 'pentatonicMinor',
    octave: 2,
    randomLocked: false,
    randomizer,
    steps: Array(32).fill(step),
    ...changes.track,
  };
  const pattern = {
    id: 'pattern',
    slot: 3,
    stepCount: 6,
    tsNum: 2,
    tsDen: 4,
    clockDivider: '1/8T',
    swing: 50,
    swingGrid: 8,
    tracks: Array(changes.trackCount ?? 1).fill(track),
    ...changes.pattern,
  };
  const entry = { id: 'entry', patternSlot: 3, repeats: 2, ...changes.entry };
  return {
    version: 1,
    id: 'project',
    name: 'Minimal',
    createdAt: '2026-05-01T08:00:00Z',
    updatedAt: '2026-05-01T11:00:00+02:00',
    tempo: 97.5,
    clockSource: 'internal',
    instantSwitch: false,
    activeMappingId: null,
    layout: 'comfort',
    activeSlot: 3,
    song: {
      id: 'song',
      enabled: false,
      loop: false,
      entries: Array(changes.entryCount ?? 1).fill(entry),
    },
    remoteBindings: [
      { id: 'binding', source: 'cc', channel: 1, number: 9, action: 'muteTrack', target: 0 },
    ],
    patterns: Array(changes.patternCount ?? 1).fill(pattern),
    ...changes.project,
  };
}

function parseDocument(changes = {}) {
  return parseProject(JSON.stringify(buildDocument(changes)));
}

describe('a document without the defaulted fields', () => {
  it('keeps every stored value', () => {
    expect(parseDocument().project).toMatchObject(buildDocument());
  });

  it('gets the project’s defaults', () => {
    expect(parseDocument().project).toMatchObject({
      activeMapping: null,
      seed: 0,
      remoteBindings: [{ latching: false }],
    });
  });

  it('gets tracks that do not mutate by themselves', () => {
    const [track] = parseDocument().project.patterns[0].tracks;

    expect(track.mutation).toMatchObject({ style: 'mix', ccLanes: [], auto: { mode: 'off' } });
  });

  it('gets unpinned steps', () => {
    expect(parseDocument().project.patterns[0].tracks[0].steps[0].pinned).toBe(false);
  });
});

it('clamps a track that is longer than its pattern', () => {
  expect(parseDocument({ track: { length: 32 } }).project.patterns[0].tracks[0].length).toBe(6);
});

it.each([
  ['project', 'tempo', 20, 300],
  ['pattern', 'stepCount', 1, 32],
  ['pattern', 'tsNum', 1, 16],
  ['pattern', 'swing', 50, 75],
  ['entry', 'repeats', 1, 16],
  ['track', 'channel', 1, 16],
  ['track', 'length', 1, 32],
  ['track', 'note', 0, 127],
  ['track', 'mappingSlot', 0, 15],
  ['track', 'scaleRoot', 0, 11],
  ['track', 'octave', 0, 8],
  ['randomizer', 'density', 0, 100],
  ['randomizer', 'mutateAmount', 1, 50],
  ['step', 'velocity', 1, 127],
  ['step', 'probability', 0, 100],
  ['step', 'ratchet', 1, 8],
])('accepts %s.%s from %i to %i only', (entityName, fieldName, min, max) => {
  const isValid = (value) => parseDocument({ [entityName]: { [fieldName]: value } }).success;

  expect([min - 1, min, max, max + 1].map(isValid)).toEqual([false, true, true, false]);
});

it.each([
  { trackCount: 16 },
  { entryCount: 8 },
  { project: { name: 'a'.repeat(40) } },
  { project: { unknownField: 1 } },
])('accepts %j', (changes) => {
  expect(parseDocument(changes).success).toBe(true);
});

it.each([
  ['version 0', { project: { version: 0 } }],
  ['an empty name', { project: { name: '' } }],
  ['a name of 41 characters', { project: { name: 'a'.repeat(41) } }],
  ['an invalid timestamp', { project: { updatedAt: 'yesterday' } }],
  ['an empty active slot', { project: { activeSlot: 1 } }],
  ['an entry with an empty slot', { entry: { patternSlot: 1 } }],
  ['9 entries', { entryCount: 9 }],
  ['no pattern', { patternCount: 0 }],
  ['two patterns in one slot', { patternCount: 2 }],
  ['denominator 3', { pattern: { tsDen: 3 } }],
  ['divider 1/64', { pattern: { clockDivider: '1/64' } }],
  ['no track', { trackCount: 0 }],
  ['17 tracks', { trackCount: 17 }],
  ['a track without steps', { track: { steps: [] } }],
  ['an inverted velocity range', { randomizer: { velMin: 81 } }],
  ['a fractional ratchet', { step: { ratchet: 1.5 } }],
  ['condition 1:3', { step: { condition: '1:3' } }],
  ['5 CC locks', { step: { ccLocks: [1, 2, 3, 4, 5].map((cc) => ({ cc, value: 0 })) } }],
])('reports a document with %s as damaged', (_, changes) => {
  expect(parseDocument(changes)).toMatchObject({ success: false, fault: 'damaged' });
});

it.each(['', '{"version":1', 'null', '[]', '7'])('reports %p as damaged', (json) => {
  expect(parseProject(json)).toMatchObject({ success: false, fault: 'damaged' });
});

it('reports a newer version whatever its other fields are', () => {
  expect(parseProject('{"version":2}')).toMatchObject({ success: false, fault: 'newerVersion' });
});
