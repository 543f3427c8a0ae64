import { clampToRange, listRangeValues, type NumberRange } from '@/src/project/limits';

export interface Point {
  x: number;
  y: number;
}

export interface ChartGeometry {
  width: number;
  height: number;
  stepCount: number;
  range: NumberRange;
}

export interface StepValue {
  stepIndex: number;
  value: number;
}

/** Returns the bar height of `value`. Each value owns an equal band, whose top edge this is. */
export function getBarPercent(value: number, range: NumberRange): number {
  return (100 * (clampToRange(value, range) - range.min + 1)) / (range.max - range.min + 1);
}

export function getStepIndexAt(x: number, { width, stepCount }: ChartGeometry): number {
  return clampToRange(Math.floor((x * stepCount) / width), { min: 0, max: stepCount - 1 });
}

function getValueAt(y: number, { height, range }: ChartGeometry): number {
  const bandCount = range.max - range.min + 1;
  return clampToRange(range.max - Math.floor((y * bandCount) / height), range);
}

/** Returns a value for every step from `start` to `end`, along the straight line between them. */
function listSegmentValues(start: Point, end: Point, geometry: ChartGeometry): StepValue[] {
  const startIndex = getStepIndexAt(start.x, geometry);
  const endIndex = getStepIndexAt(end.x, geometry);
  const indexRange = { min: Math.min(startIndex, endIndex), max: Math.max(startIndex, endIndex) };
  return listRangeValues(indexRange).map((stepIndex) => {
    const fraction =
      stepIndex === endIndex ? 1 : (stepIndex - startIndex) / (endIndex - startIndex);
    return { stepIndex, value: getValueAt(start.y + fraction * (end.y - start.y), geometry) };
  });
}

interface StrokeTracker {
  /** Fixes `geometry` for the whole stroke, since drawing can change the range of the pitch lane. */
  beginStroke: (point: Point, geometry: ChartGeometry) => void;
  /** Returns the values from the previous point to `point`, however far apart they are. */
  extendStroke: (point: Point) => StepValue[];
}

export function createStrokeTracker(): StrokeTracker {
  let stroke: { lastPoint: Point; geometry: ChartGeometry } | null = null;
  return {
    beginStroke(point, geometry) {
      stroke = { lastPoint: point, geometry };
    },
    extendStroke(point) {
      if (stroke === null) return [];
      const values = listSegmentValues(stroke.lastPoint, point, stroke.geometry);
      stroke.lastPoint = point;
      return values;
    },
  };
}
