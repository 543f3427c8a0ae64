import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { getPattern } from '@/src/project/lookup';
import { copyPatternToSlot, findEmptySlot } from '@/src/project/patternEdits';
import { useProjectStore, useProjectStores } from '@/src/stores/projectHooks';

import { LIMIT_MESSAGES } from './limitMessages';

/** Returns the actions that copy the pattern in `sourceSlot`. A duplicate takes an empty slot. */
export function usePatternCopy(sourceSlot: number) {
  const { showToast } = useControlEnvironment();
  const { projectStore } = useProjectStores();
  const emptySlot = useProjectStore(({ project }) => findEmptySlot(project));

  function copyToSlot(targetSlot: number) {
    const { project, editProject } = projectStore.getState();
    const source = getPattern(project, sourceSlot);
    editProject((draft, createId) => copyPatternToSlot(draft, source, targetSlot, createId));
    showToast({ tone: 'success', message: `Copied to slot ${targetSlot}` });
  }

  function duplicatePattern() {
    if (emptySlot !== undefined) copyToSlot(emptySlot);
  }

  const duplicateDisabledReason = emptySlot === undefined ? LIMIT_MESSAGES.patterns : undefined;
  return { copyToSlot, duplicatePattern, duplicateDisabledReason };
}
