/** An inclusive range of numbers. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export const MAX_NAME_LENGTH = 40;
export const MAX_STEP_COUNT = 32;
export const MAX_TRACK_COUNT = 16;
export const MAX_PATTERN_COUNT = 8;
export const MAX_SONG_ENTRY_COUNT = 8;
export const MAX_CC_LOCK_COUNT = 4;
export const MAX_CC_LANE_COUNT = 4;
export const MAX_MAPPING_SLOT_COUNT = 16;

/** The range of every numeric field, shared by the schema and the controls that edit it. */
export const RANGES = {
  tempo: { min: 20, max: 300 },
  slot: { min: 1, max: MAX_PATTERN_COUNT },
  stepCount: { min: 1, max: MAX_STEP_COUNT },
  tsNum: { min: 1, max: 16 },
  swing: { min: 50, max: 75 },
  repeats: { min: 1, max: 16 },
  channel: { min: 1, max: 16 },
  /** A note number, CC number or CC value. */
  dataByte: { min: 0, max: 127 },
  mappingSlot: { min: 0, max: MAX_MAPPING_SLOT_COUNT - 1 },
  velocity: { min: 1, max: 127 },
  probability: { min: 0, max: 100 },
  ratchet: { min: 1, max: 8 },
  scaleRoot: { min: 0, max: 11 },
  /** Degree 70 is above note 127 in every scale, from the lowest root and octave. */
  scaleDegree: { min: 1, max: 70 },
  octave: { min: 0, max: 8 },
  density: { min: 0, max: 100 },
  mutateAmount: { min: 1, max: 50 },
  depth: { min: 1, max: 100 },
  /** CC 120–127 are channel mode messages, which mutation must not send. */
  laneCc: { min: 0, max: 119 },
} as const satisfies Record<string, NumberRange>;

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

/** Returns every integer of `range` in ascending order. */
export function listRangeValues(range: NumberRange): number[] {
  return Array.from({ length: range.max - range.min + 1 }, (_, index) => range.min + index);
}
