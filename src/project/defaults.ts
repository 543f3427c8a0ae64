import { DEFAULT_DENSITIES, getDrumRole } from './drumRole';
import { MAX_STEP_COUNT } from './limits';
import { PROJECT_FORMAT_VERSION, type Mapping, type Pattern, type Project } from './projectSchema';
import { FALLBACK_NOTE, type NoteSource } from './trackNote';
import { mutationSettingsSchema, type Step, type Track } from './trackSchema';

const DEFAULT_TEMPO = 120;
const DEFAULT_STEP_COUNT = 16;
export const DEFAULT_CHANNEL = 10;
export const DEFAULT_VELOCITY = 100;

export type IdFactory = () => string;

export function createStep(): Step {
  return {
    on: false,
    velocity: DEFAULT_VELOCITY,
    probability: 100,
    condition: 'always',
    ratchet: 1,
    scaleDegree: null,
    ccLocks: [],
    pinned: false,
  };
}

interface TrackOptions {
  id: string;
  mapping: Mapping | null;
  mappingSlot: number;
  channel: number;
  length: number;
}

export function createTrack({ id, mapping, mappingSlot, channel, length }: TrackOptions): Track {
  const slot = mapping?.slots[mappingSlot];
  const noteSource: NoteSource = {
    noteMode: mapping === null ? 'fixed' : 'mapping',
    note: slot?.note ?? FALLBACK_NOTE,
    mappingSlot,
  };
  return {
    id,
    name: slot?.label ?? `Track ${mappingSlot + 1}`,
    channel,
    length,
    muted: false,
    ...noteSource,
    scaleRoot: 0,
    scaleType: 'major',
    octave: 3,
    randomLocked: false,
    randomizer: {
      density: DEFAULT_DENSITIES[getDrumRole(noteSource, mapping)],
      velMin: 60,
      velMax: 120,
      probMin: 70,
      probMax: 100,
      ratchetMax: 2,
      mutateAmount: 13,
    },
    mutation: mutationSettingsSchema.parse({}),
    steps: Array.from({ length: MAX_STEP_COUNT }, createStep),
  };
}

interface PatternOptions {
  slot: number;
  mapping: Mapping | null;
  channel: number;
  createId: IdFactory;
}

export function createPattern({ slot, mapping, channel, createId }: PatternOptions): Pattern {
  return {
    id: createId(),
    slot,
    stepCount: DEFAULT_STEP_COUNT,
    tsNum: 4,
    tsDen: 4,
    clockDivider: '1/16',
    swing: 50,
    swingGrid: 16,
    tracks: [
      createTrack({ id: createId(), mapping, mappingSlot: 0, channel, length: DEFAULT_STEP_COUNT }),
    ],
  };
}

interface ProjectOptions {
  name: string;
  mappingPreset: Mapping & { id: string };
  createdAt: string;
  seed: number;
  createId: IdFactory;
}

export function createProject(options: ProjectOptions): Project {
  const { name, mappingPreset, createdAt, seed, createId } = options;
  const mapping = { name: mappingPreset.name, slots: mappingPreset.slots };
  return {
    version: PROJECT_FORMAT_VERSION,
    id: createId(),
    name,
    createdAt,
    updatedAt: createdAt,
    tempo: DEFAULT_TEMPO,
    clockSource: 'internal',
    instantSwitch: false,
    activeMappingId: mappingPreset.id,
    activeMapping: mapping,
    layout: 'compact',
    activeSlot: 1,
    seed,
    song: { id: createId(), enabled: false, loop: true, entries: [] },
    remoteBindings: [],
    patterns: [createPattern({ slot: 1, mapping, channel: DEFAULT_CHANNEL, createId })],
  };
}
