import { z } from 'zod';

import { createIntegerSchema, idSchema, nameSchema, timestampSchema } from './fieldSchemas';
import {
  MAX_MAPPING_SLOT_COUNT,
  MAX_PATTERN_COUNT,
  MAX_SONG_ENTRY_COUNT,
  MAX_TRACK_COUNT,
  RANGES,
} from './limits';
import {
  CLOCK_DIVIDERS,
  CLOCK_KINDS,
  LAYOUTS,
  REMOTE_ACTIONS,
  SWING_GRIDS,
  TIME_SIGNATURE_DENOMINATORS,
} from './options';
import { trackSchema } from './trackSchema';

export const PROJECT_FORMAT_VERSION = 1;

const slotSchema = createIntegerSchema(RANGES.slot);

export const patternSchema = z
  .object({
    id: idSchema,
    slot: slotSchema,
    stepCount: createIntegerSchema(RANGES.stepCount),
    tsNum: createIntegerSchema(RANGES.tsNum),
    tsDen: z.literal(TIME_SIGNATURE_DENOMINATORS),
    clockDivider: z.enum(CLOCK_DIVIDERS),
    swing: createIntegerSchema(RANGES.swing),
    swingGrid: z.literal(SWING_GRIDS),
    tracks: z.array(trackSchema).min(1).max(MAX_TRACK_COUNT),
  })
  .transform((pattern) => ({
    ...pattern,
    tracks: pattern.tracks.map((track) => ({
      ...track,
      length: Math.min(track.length, pattern.stepCount),
    })),
  }));

const songEntrySchema = z.object({
  id: idSchema,
  patternSlot: slotSchema,
  repeats: createIntegerSchema(RANGES.repeats),
});

const songSchema = z.object({
  id: idSchema,
  enabled: z.boolean(),
  loop: z.boolean(),
  entries: z.array(songEntrySchema).max(MAX_SONG_ENTRY_COUNT),
});

const remoteBindingSchema = z.object({
  id: idSchema,
  source: z.enum(['note', 'cc']),
  channel: createIntegerSchema(RANGES.channel),
  number: createIntegerSchema(RANGES.dataByte),
  action: z.enum(REMOTE_ACTIONS),
  /** A one-based slot for `selectPattern`, a zero-based track index for `muteTrack`. */
  target: createIntegerSchema({ min: 0, max: MAX_TRACK_COUNT - 1 }),
  /** Whether CC value 0 fires the binding too. */
  latching: z.boolean().default(false),
});

const mappingSlotSchema = z.object({
  label: nameSchema,
  note: createIntegerSchema(RANGES.dataByte),
});

export const mappingSchema = z.object({
  name: nameSchema,
  slots: z.array(mappingSlotSchema).min(1).max(MAX_MAPPING_SLOT_COUNT),
});

function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export const projectSchema = z
  .object({
    version: z.literal(PROJECT_FORMAT_VERSION),
    id: idSchema,
    name: nameSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    tempo: z.number().min(RANGES.tempo.min).max(RANGES.tempo.max),
    clockSource: z.enum(CLOCK_KINDS),
    instantSwitch: z.boolean(),
    activeMappingId: idSchema.nullable(),
    /** A copy of the active preset, so that the project still plays after its deletion. */
    activeMapping: mappingSchema.nullable().default(null),
    layout: z.enum(LAYOUTS),
    /** The selected slot. While another slot is playing, this one is queued. */
    activeSlot: slotSchema,
    /** The random seed of playback in the plugin. */
    seed: z.uint32().default(0),
    song: songSchema,
    remoteBindings: z.array(remoteBindingSchema),
    patterns: z.array(patternSchema).min(1).max(MAX_PATTERN_COUNT),
  })
  .refine(({ patterns }) => hasUniqueValues(patterns.map(({ slot }) => slot)), {
    error: 'pattern slots must be unique',
  })
  .refine(
    ({ patterns, activeSlot, song }) =>
      [activeSlot, ...song.entries.map((entry) => entry.patternSlot)].every((slot) =>
        patterns.some((pattern) => pattern.slot === slot),
      ),
    { error: 'activeSlot and every song entry must refer to a slot that holds a pattern' },
  );

export type Pattern = z.infer<typeof patternSchema>;
export type SongEntry = z.infer<typeof songEntrySchema>;
export type Song = z.infer<typeof songSchema>;
export type RemoteBinding = z.infer<typeof remoteBindingSchema>;
export type MappingSlot = z.infer<typeof mappingSlotSchema>;
export type Mapping = z.infer<typeof mappingSchema>;
export type Project = z.infer<typeof projectSchema>;
