import { produce } from 'immer';

import { getElement } from '@/src/project/getElement';
import type { Step, Track } from '@/src/project/trackSchema';
import { useProjectStores, useShownSteps, useVariationStore } from '@/src/stores/projectHooks';
import { findShownSteps } from '@/src/stores/variationStore';

export interface EditableStep {
  step: Step;
  /** `recipe` must assign absolute values, as `StepEditor` requires. */
  editStep: (recipe: (draft: Step) => void) => void;
}

/**
 * Returns the step that the grid shows, and a function that edits it. Editing a step of a
 * generation stores the step as shown and pins it, or the next generation would undo the edit.
 */
export function useEditableStep(track: Track, stepIndex: number): EditableStep {
  const { stepEditor } = useProjectStores();
  const step = getElement(useShownSteps(track), stepIndex);
  const isGenerationShown = useVariationStore(
    (state) => findShownSteps(state.variations[track.id]) !== undefined,
  );

  function editStep(recipe: (draft: Step) => void) {
    if (!isGenerationShown) {
      stepEditor.editStep(track.id, stepIndex, recipe);
      return;
    }
    const editedStep = produce(step, (draft) => {
      draft.pinned = true;
      recipe(draft);
    });
    stepEditor.editStep(track.id, stepIndex, (draft) => Object.assign(draft, editedStep));
  }

  return { step, editStep };
}
