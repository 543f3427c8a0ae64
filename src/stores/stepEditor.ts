import { getElement } from '@/src/project/getElement';
import type { Step } from '@/src/project/trackSchema';

import type { MutationStore } from './mutationStore';
import type { ProjectStore } from './projectStore';
import { findShownSteps, type VariationStore } from './variationStore';

/**
 * The entry point of every manual step edit. A recipe runs on the stored steps, the baseline and
 * the generation snapshots alike, so it must assign absolute values rather than toggle.
 */
export interface StepEditor {
  editSteps: (trackId: string, recipe: (draftSteps: Step[]) => void) => void;
  editStep: (trackId: string, stepIndex: number, recipe: (draft: Step) => void) => void;
  /** Sets a trigger. While a generation is shown it also pins the step, so that the edit holds. */
  setTrigger: (
    trackId: string,
    stepIndex: number,
    trigger: Pick<Step, 'on'> & Partial<Pick<Step, 'scaleDegree'>>,
  ) => void;
}

export function createStepEditor(
  projectStore: ProjectStore,
  mutationStore: MutationStore,
  variationStore: VariationStore,
): StepEditor {
  const editSteps: StepEditor['editSteps'] = (trackId, recipe) => {
    mutationStore.getState().recordManualEdit(trackId, recipe);
    variationStore.getState().editSnapshots(trackId, recipe);
    projectStore.getState().editTrack(trackId, (track) => recipe(track.steps));
  };

  const editStep: StepEditor['editStep'] = (trackId, stepIndex, recipe) =>
    editSteps(trackId, (steps) => recipe(getElement(steps, stepIndex)));

  const setTrigger: StepEditor['setTrigger'] = (trackId, stepIndex, trigger) => {
    const shownSteps = findShownSteps(variationStore.getState().variations[trackId]);
    const fields = shownSteps === undefined ? trigger : { ...trigger, pinned: true };
    editStep(trackId, stepIndex, (step) => Object.assign(step, fields));
  };

  return { editSteps, editStep, setTrigger };
}
