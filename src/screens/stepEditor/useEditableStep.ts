import { getElement } from '@/src/project/getElement';
import type { Step, Track } from '@/src/project/trackSchema';
import { useProjectStores, useShownSteps } from '@/src/stores/projectHooks';

export interface EditableStep {
  step: Step;
  /** `recipe` must assign absolute values, as `StepEditor` requires. */
  editStep: (recipe: (draft: Step) => void) => void;
}

/** Returns the step that the grid shows, and a function that edits it. */
export function useEditableStep(track: Track, stepIndex: number): EditableStep {
  const { stepEditor } = useProjectStores();
  return {
    step: getElement(useShownSteps(track), stepIndex),
    editStep: (recipe) => stepEditor.editStep(track.id, stepIndex, recipe),
  };
}
