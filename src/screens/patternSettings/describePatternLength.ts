import { getBarTicks, getMeasureTicks, getStepTicks, type Meter } from '@/src/project/meter';
import { formatCount } from '@/src/screens/shared/textFormat';

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

function formatMeasures(ticks: number, measureTicks: number): string {
  const wholeCount = Math.floor(ticks / measureTicks);
  const remainderTicks = ticks % measureTicks;
  if (remainderTicks === 0) return wholeCount === 1 ? 'one bar' : `${wholeCount} bars`;

  const divisor = getGreatestCommonDivisor(measureTicks, remainderTicks);
  const fraction = `${remainderTicks / divisor}/${measureTicks / divisor}`;
  return wholeCount === 0 ? `${fraction} of a bar` : `${wholeCount} and ${fraction} bars`;
}

/** Says how long the steps last and, if they end inside a measure, how many would fill one. */
export function describePatternLength(pattern: Meter & { stepCount: number }): string {
  const patternTicks = getBarTicks(pattern);
  const measureTicks = getMeasureTicks(pattern);
  const subject = pattern.stepCount === 1 ? '1 step lasts' : `${pattern.stepCount} steps last`;
  const description = `${subject} ${formatMeasures(patternTicks, measureTicks)}.`;

  const stepsPerMeasure = measureTicks / getStepTicks(pattern.clockDivider);
  if (patternTicks % measureTicks === 0 || !Number.isInteger(stepsPerMeasure)) return description;
  return `${description} A bar has ${formatCount(stepsPerMeasure, 'step')}.`;
}
