import { produce } from 'immer';

import { getElement } from '@/src/project/getElement';
import { findTrackLocation } from '@/src/project/lookup';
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
  /**
   * Edits the step that the grid shows. Its trigger, and all of it if it is pinned, then survive
   * Revert. While a generation is shown, the step is pinned so that the edit outlasts it.
   */
  editStep: (trackId: string, stepIndex: number, recipe: (draft: Step) => void) => void;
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

  const editStep: StepEditor['editStep'] = (trackId, stepIndex, recipe) => {
    const track = findTrackLocation(projectStore.getState().project, trackId)?.track;
    if (track === undefined) return;
    const generationSteps = findShownSteps(variationStore.getState().variations[trackId]);
    const editedStep = produce(getElement(generationSteps ?? track.steps, stepIndex), (draft) => {
      if (generationSteps !== undefined) draft.pinned = true;
      recipe(draft);
    });

    editSteps(trackId, (steps) => {
      const step = getElement(steps, stepIndex);
      recipe(step);
      Object.assign(step, editedStep.pinned ? editedStep : { on: editedStep.on });
    });
  };

  const setTrigger: StepEditor['setTrigger'] = (trackId, stepIndex, trigger) =>
    editStep(trackId, stepIndex, (step) => Object.assign(step, trigger));

  return { editSteps, editStep, setTrigger };
}
