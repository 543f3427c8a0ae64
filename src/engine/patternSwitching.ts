import { getPattern } from '@/src/project/lookup';
import type { Project } from '@/src/project/projectSchema';

import {
  continueLoopCounters,
  countElapsedBars,
  enterPattern,
  getBarStartTick,
  getNextBarTick,
  getNextStepTick,
  hasSameStructure,
  type Segment,
} from './segment';

/**
 * Returns the segment that follows outside song mode, starting no earlier than `cursorTick`, or
 * `null` if `segment` already plays the project's active slot as it is.
 */
export function getNextPatternSegment(
  project: Project,
  segment: Segment,
  cursorTick: number,
): Segment | null {
  const pattern = getPattern(project, project.activeSlot);
  const isSwitch = pattern.slot !== segment.pattern.slot || segment.isSilent;
  if (!isSwitch && hasSameStructure(pattern, segment.pattern)) return null;

  if (isSwitch && project.instantSwitch) {
    const startTick = getNextStepTick(segment, cursorTick);
    const barStartTick = getBarStartTick(segment, countElapsedBars(segment, startTick));
    return { ...enterPattern(segment, pattern, barStartTick), startTick };
  }

  const next = enterPattern(segment, pattern, getNextBarTick(segment, cursorTick));
  return isSwitch ? next : continueLoopCounters(segment, next);
}
