import { createStep } from '@/src/project/defaults';
import { formatScaleNote } from '@/src/project/noteNames';
import type { Condition } from '@/src/project/options';
import { getHighestPlayableDegree, getOctaveDegree, getStepDegree } from '@/src/project/scales';
import type { Step, Track } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';

const EMPTY_STEP = Object.freeze(createStep());

/** An A:B condition is shown and spoken as it is. */
const CONDITION_TEXTS: Partial<Record<Condition, { caption: string; spoken: string }>> = {
  first: { caption: '1st', spoken: 'first' },
  notFirst: { caption: 'Not 1st', spoken: 'not first' },
  fill: { caption: 'Fill', spoken: 'fill' },
  notFill: { caption: 'Not fill', spoken: 'not fill' },
};

export interface CellContent {
  /** The step to draw. In a pitch row it is empty unless the step has that row's degree. */
  step: Step;
  change: 'added' | 'removed' | null;
  /** The pitch of a hit on a collapsed scale track. */
  noteName: string | null;
  /** The accessibility label: "Snare, step 5, on, velocity 100". */
  label: string;
}

interface CellSource {
  track: Track;
  stepIndex: number;
  step: Step;
  /** The same step before mutation. */
  referenceStep: Step;
  /** The degree of the cell's pitch row; `null` outside pitch rows. */
  degree: number | null;
}

function filterByDegree(step: Step, degree: number | null): Step {
  return degree === null || getStepDegree(step) === degree ? step : EMPTY_STEP;
}

function getChange(step: Step, referenceStep: Step): CellContent['change'] {
  if (step.on === referenceStep.on) return null;
  return step.on ? 'added' : 'removed';
}

export function getCellContent(source: CellSource): CellContent {
  const { track, stepIndex, degree } = source;
  const step = filterByDegree(source.step, degree);
  const rowName = degree === null ? track.name : `${track.name}, ${formatScaleNote(track, degree)}`;
  const hasNoteName = step.on && track.noteMode === 'scale' && degree === null;
  return {
    step,
    change: getChange(step, filterByDegree(source.referenceStep, degree)),
    noteName: hasNoteName ? formatScaleNote(track, getStepDegree(step)) : null,
    label: `${rowName}, step ${stepIndex + 1}, ${step.on ? `on, velocity ${step.velocity}` : 'off'}`,
  };
}

/** Returns the most significant lock that the cell's shape does not show, or `null`. */
export function findLockCaption({ condition, probability, ccLocks }: Step): string | null {
  if (condition !== 'always') return CONDITION_TEXTS[condition]?.caption ?? condition;
  if (probability < 100) return `${probability}%`;
  return ccLocks.length > 0 ? 'CC' : null;
}

/** Describes for VoiceOver what the cell shows beyond its label. */
export function describeCellMarks({ step, change, noteName }: CellContent): string {
  const { condition, probability, ratchet, ccLocks, pinned } = step;
  const marks = [
    noteName,
    probability < 100 && `probability ${probability}%`,
    condition !== 'always' && `condition ${CONDITION_TEXTS[condition]?.spoken ?? condition}`,
    ratchet > 1 && `ratchet ${ratchet}`,
    ccLocks.length > 0 && formatCount(ccLocks.length, 'CC lock'),
    pinned && 'pinned',
    change,
  ];
  return marks.filter(Boolean).join(', ');
}

/** Returns the degree of the top pitch row: the octave, or a higher degree that a hit uses. */
export function getTopDegree(track: Track, steps: readonly Step[]): number {
  const hits = steps.slice(0, track.length).filter((step) => step.on);
  return Math.max(
    getHighestPlayableDegree(track, getOctaveDegree(track)),
    ...hits.map(getStepDegree),
  );
}
