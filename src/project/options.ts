export const STRAIGHT_DIVIDERS = ['1/1', '1/2', '1/4', '1/8', '1/16', '1/32'] as const;
const TRIPLET_DIVIDERS = ['1/1T', '1/2T', '1/4T', '1/8T', '1/16T', '1/32T'] as const;
export const CLOCK_DIVIDERS = [...STRAIGHT_DIVIDERS, ...TRIPLET_DIVIDERS] as const;
export type ClockDivider = (typeof CLOCK_DIVIDERS)[number];

export const TIME_SIGNATURE_DENOMINATORS = [2, 4, 8, 16] as const;
export const SWING_GRIDS = [8, 16, 32] as const;

/** Conditions of the form A:B, which pass on loop A of every B loops. */
export const RATIO_CONDITIONS = ['1:2', '2:2', '1:4', '2:4', '3:4', '4:4'] as const;
export const NAMED_CONDITIONS = ['always', 'first', 'notFirst', 'fill', 'notFill'] as const;
export const CONDITIONS = [...NAMED_CONDITIONS, ...RATIO_CONDITIONS] as const;
export type Condition = (typeof CONDITIONS)[number];

export const SCALE_TYPES = [
  'major',
  'minor',
  'dorian',
  'phrygian',
  'lydian',
  'mixolydian',
  'locrian',
  'harmonicMinor',
  'pentatonicMajor',
  'pentatonicMinor',
] as const;
export type ScaleType = (typeof SCALE_TYPES)[number];

export const CLOCK_KINDS = ['internal', 'host', 'link'] as const;
export type ClockKind = (typeof CLOCK_KINDS)[number];

export const LAYOUTS = ['compact', 'comfort'] as const;
export type Layout = (typeof LAYOUTS)[number];

export const REMOTE_ACTIONS = ['selectPattern', 'muteTrack'] as const;
export type RemoteAction = (typeof REMOTE_ACTIONS)[number];

export const MUTATION_STYLES = ['mix', 'shift', 'add', 'thin'] as const;
export type MutationStyle = (typeof MUTATION_STYLES)[number];

export const AUTO_MODES = ['off', 'vary', 'evolve'] as const;
export const AUTO_SCOPES = ['triggers', 'modulation', 'both'] as const;
export const AUTO_INTERVAL_BAR_COUNTS = [1, 2, 4, 8] as const;
export const EVOLVE_CYCLE_LENGTHS = [4, 8, 16] as const;
