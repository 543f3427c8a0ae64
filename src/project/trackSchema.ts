import { z } from 'zod';

import { createIntegerSchema, idSchema, nameSchema } from './fieldSchemas';
import { MAX_CC_LANE_COUNT, MAX_CC_LOCK_COUNT, MAX_STEP_COUNT, RANGES } from './limits';
import {
  AUTO_INTERVAL_BAR_COUNTS,
  AUTO_MODES,
  AUTO_SCOPES,
  CONDITIONS,
  EVOLVE_CYCLE_LENGTHS,
  MUTATION_STYLES,
  SCALE_TYPES,
} from './options';

const dataByteSchema = createIntegerSchema(RANGES.dataByte);
const velocitySchema = createIntegerSchema(RANGES.velocity);
const probabilitySchema = createIntegerSchema(RANGES.probability);
const ratchetSchema = createIntegerSchema(RANGES.ratchet);
const depthSchema = createIntegerSchema(RANGES.depth).default(30);

const ccLockSchema = z.object({ cc: dataByteSchema, value: dataByteSchema });

const stepSchema = z.object({
  on: z.boolean(),
  velocity: velocitySchema,
  probability: probabilitySchema,
  condition: z.enum(CONDITIONS),
  ratchet: ratchetSchema,
  scaleDegree: createIntegerSchema(RANGES.scaleDegree).nullable(),
  ccLocks: z.array(ccLockSchema).max(MAX_CC_LOCK_COUNT),
  pinned: z.boolean().default(false),
});

const randomizerSchema = z
  .object({
    density: createIntegerSchema(RANGES.density),
    velMin: velocitySchema,
    velMax: velocitySchema,
    probMin: probabilitySchema,
    probMax: probabilitySchema,
    ratchetMax: ratchetSchema,
    mutateAmount: createIntegerSchema(RANGES.mutateAmount),
  })
  .refine(({ velMin, velMax, probMin, probMax }) => velMin <= velMax && probMin <= probMax, {
    error: 'velMin must not exceed velMax, nor probMin probMax',
  });

const targetSchema = z.object({ enabled: z.boolean().default(false), depth: depthSchema });

export const ccLaneSchema = z.object({
  cc: createIntegerSchema(RANGES.laneCc),
  min: dataByteSchema.default(RANGES.dataByte.min),
  max: dataByteSchema.default(RANGES.dataByte.max),
  enabled: z.boolean().default(true),
  depth: depthSchema,
});

const autoMutationSchema = z.object({
  mode: z.enum(AUTO_MODES).default('off'),
  scope: z.enum(AUTO_SCOPES).default('triggers'),
  /** The duration of one generation. */
  intervalBarCount: z.literal(AUTO_INTERVAL_BAR_COUNTS).default(2),
  /** The number of generations after which Evolve returns to the stored steps. */
  cycleLength: z.literal(EVOLVE_CYCLE_LENGTHS).default(8),
});

export const mutationSettingsSchema = z.object({
  style: z.enum(MUTATION_STYLES).default('mix'),
  targets: z
    .object({
      velocity: targetSchema.prefault({ enabled: true }),
      probability: targetSchema.prefault({}),
      ratchet: targetSchema.prefault({}),
      condition: targetSchema.prefault({}),
      pitch: targetSchema.prefault({}),
    })
    .prefault({}),
  ccLanes: z.array(ccLaneSchema).max(MAX_CC_LANE_COUNT).prefault([]),
  auto: autoMutationSchema.prefault({}),
});

export const trackSchema = z.object({
  id: idSchema,
  name: nameSchema,
  channel: createIntegerSchema(RANGES.channel),
  length: createIntegerSchema(RANGES.stepCount),
  muted: z.boolean(),
  noteMode: z.enum(['fixed', 'mapping', 'scale']),
  note: dataByteSchema,
  mappingSlot: createIntegerSchema(RANGES.mappingSlot).nullable(),
  scaleRoot: createIntegerSchema(RANGES.scaleRoot),
  scaleType: z.enum(SCALE_TYPES),
  octave: createIntegerSchema(RANGES.octave),
  randomLocked: z.boolean(),
  randomizer: randomizerSchema,
  mutation: mutationSettingsSchema.prefault({}),
  /** Always 32 entries; those at or beyond `length` are hidden. */
  steps: z.array(stepSchema).length(MAX_STEP_COUNT),
});

export type CcLock = z.infer<typeof ccLockSchema>;
export type Step = z.infer<typeof stepSchema>;
export type RandomizerSettings = z.infer<typeof randomizerSchema>;
export type CcLane = z.infer<typeof ccLaneSchema>;
export type MutationSettings = z.infer<typeof mutationSettingsSchema>;
export type Track = z.infer<typeof trackSchema>;
