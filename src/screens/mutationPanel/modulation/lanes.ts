import { listModulationTargets, type ModulationTarget } from '@/src/mutation/modulationTargets';
import { listLaneCcs } from '@/src/project/ccLanes';
import { getElement } from '@/src/project/getElement';
import { MAX_CC_LOCK_COUNT, RANGES, type NumberRange } from '@/src/project/limits';
import { formatScaleNote } from '@/src/project/noteNames';
import type { Condition } from '@/src/project/options';
import { getHighestPlayableDegree, getOctaveDegree, getStepDegree } from '@/src/project/scales';
import { findCcLock, setCcLock } from '@/src/project/stepEdits';
import type { Step, Track } from '@/src/project/trackSchema';

/** A modulation target or a CC number. */
export type LaneId = ModulationTarget | number;

/** One step parameter as an integer, which is how the chart shows and draws it. */
export interface Lane {
  id: LaneId;
  label: string;
  range: NumberRange;
  /** Whether bars carry their value as text, because their height alone does not convey it. */
  hasCaptions: boolean;
  isEditable: (step: Step) => boolean;
  /** Returns the value of an editable step, or `undefined` if it has none yet. */
  getValue: (step: Step) => number | undefined;
  setValue: (draft: Step, value: number) => void;
  formatValue: (step: Step) => string;
}

/** From the bottom of the chart to the top. Like mutation, drawing keeps the other conditions. */
const DRAWABLE_CONDITIONS: Condition[] = ['4:4', '3:4', '2:4', '1:4', '2:2', '1:2', 'always'];

function createFieldLane(id: 'velocity' | 'probability' | 'ratchet', label: string): Lane {
  return {
    id,
    label,
    range: RANGES[id],
    hasCaptions: id === 'ratchet',
    isEditable: (step) => step.on,
    getValue: (step) => step[id],
    setValue: (draft, value) => (draft[id] = value),
    formatValue: (step) => (id === 'probability' ? `${step[id]}%` : String(step[id])),
  };
}

function createConditionLane(): Lane {
  return {
    id: 'condition',
    label: 'Condition',
    range: { min: 0, max: DRAWABLE_CONDITIONS.length - 1 },
    hasCaptions: true,
    isEditable: (step) => step.on && DRAWABLE_CONDITIONS.includes(step.condition),
    getValue: (step) => DRAWABLE_CONDITIONS.indexOf(step.condition),
    setValue: (draft, value) => (draft.condition = getElement(DRAWABLE_CONDITIONS, value)),
    formatValue: (step) => step.condition,
  };
}

function createPitchLane(track: Track): Lane {
  const degrees = track.steps.slice(0, track.length).map(getStepDegree);
  const maxDegree = Math.max(getOctaveDegree(track), ...degrees);
  return {
    id: 'pitch',
    label: 'Pitch',
    range: { min: RANGES.scaleDegree.min, max: getHighestPlayableDegree(track, maxDegree) },
    hasCaptions: true,
    isEditable: (step) => step.on,
    getValue: getStepDegree,
    setValue: (draft, value) => (draft.scaleDegree = value),
    formatValue: (step) => formatScaleNote(track, getStepDegree(step)),
  };
}

function createTargetLane(track: Track, target: ModulationTarget): Lane {
  switch (target) {
    case 'velocity':
      return createFieldLane(target, 'Velocity');
    case 'probability':
      return createFieldLane(target, 'Probability');
    case 'ratchet':
      return createFieldLane(target, 'Ratchet');
    case 'condition':
      return createConditionLane();
    case 'pitch':
      return createPitchLane(track);
  }
}

function createCcLane(cc: number): Lane {
  return {
    id: cc,
    label: `CC ${cc}`,
    range: RANGES.dataByte,
    hasCaptions: false,
    isEditable: (step) =>
      findCcLock(step, cc) !== undefined || step.ccLocks.length < MAX_CC_LOCK_COUNT,
    getValue: (step) => findCcLock(step, cc)?.value,
    setValue: (draft, value) => setCcLock(draft, cc, value),
    formatValue: (step) => String(findCcLock(step, cc)?.value ?? 'not set'),
  };
}

export function listLanes(track: Track): Lane[] {
  return [
    ...listModulationTargets(track).map((target) => createTargetLane(track, target)),
    ...listLaneCcs(track).map(createCcLane),
  ];
}

/** Returns the height of the bar of `step` in the lane's units, or `undefined` if it has no bar. */
export function findBarValue(lane: Lane, step: Step): number | undefined {
  return lane.isEditable(step) ? lane.getValue(step) : undefined;
}
