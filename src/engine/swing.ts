import { isTripletDivider } from '@/src/project/dividers';
import { getStepTicks, TICKS_PER_WHOLE_NOTE } from '@/src/project/meter';
import type { Pattern } from '@/src/project/projectSchema';

const STRAIGHT_SWING = 50;

export type SwingSettings = Pick<Pattern, 'swing' | 'swingGrid' | 'clockDivider'>;

/** Returns why no swing amount can move a step, or `null` if it can. */
export function findSwingBlocker(settings: SwingSettings): 'triplets' | 'gridTooFine' | null {
  if (isTripletDivider(settings.clockDivider)) return 'triplets';
  const gridTicks = TICKS_PER_WHOLE_NOTE / settings.swingGrid;
  return gridTicks < getStepTicks(settings.clockDivider) ? 'gridTooFine' : null;
}

/**
 * Returns the mapping from unswung to swung ticks, both measured from the pattern's start. It
 * stretches the first half of each pair of grid steps and compresses the second, linearly.
 */
export function createSwingFunction(settings: SwingSettings): (offsetTicks: number) => number {
  const { swing, swingGrid } = settings;
  if (swing === STRAIGHT_SWING || findSwingBlocker(settings) !== null) return (ticks) => ticks;

  const gridTicks = TICKS_PER_WHOLE_NOTE / swingGrid;
  return (offsetTicks) => {
    const tickInPair = offsetTicks % (2 * gridTicks);
    const distanceToPairEdge = tickInPair < gridTicks ? tickInPair : 2 * gridTicks - tickInPair;
    return offsetTicks + (distanceToPairEdge * (swing - STRAIGHT_SWING)) / STRAIGHT_SWING;
  };
}
