import type { ClockDivider, STRAIGHT_DIVIDERS } from './options';

export type StraightDivider = (typeof STRAIGHT_DIVIDERS)[number];

export function createDivider(straightDivider: StraightDivider, isTriplet: boolean): ClockDivider {
  return isTriplet ? `${straightDivider}T` : straightDivider;
}

export function isTripletDivider(clockDivider: ClockDivider): boolean {
  return clockDivider.endsWith('T');
}

/** Returns `clockDivider` without its triplet suffix. */
export function getStraightDivider(clockDivider: ClockDivider): StraightDivider {
  return clockDivider.replace('T', '') as StraightDivider;
}
