import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { findControlBinding, isSameTarget } from '@/src/midi/remoteControl';
import { useProjectStores, useShownSlot } from '@/src/stores/projectHooks';
import type { ProjectState } from '@/src/stores/projectStore';

import { describeTarget, formatControl } from './targetText';

/** Confirms each learned binding, and names the target that lost the control, if any. */
export function useLearnFeedback(): void {
  const { haptics, showToast } = useControlEnvironment();
  const { projectStore } = useProjectStores();
  const shownSlot = useShownSlot();

  useEffect(() => {
    function reportNewBinding({ project }: ProjectState, previous: ProjectState) {
      const previousBindings = previous.project.remoteBindings;
      const previousIds = previousBindings.map(({ id }) => id);
      const newBinding = project.remoteBindings.find(({ id }) => !previousIds.includes(id));
      if (newBinding === undefined) return;

      haptics.playImpact();
      const controlName = formatControl(newBinding);
      const movedBinding = findControlBinding(previousBindings, newBinding);
      if (movedBinding === undefined || isSameTarget(movedBinding, newBinding)) {
        AccessibilityInfo.announceForAccessibility(`${controlName} assigned`);
      } else {
        const { title } = describeTarget(project, shownSlot, movedBinding);
        showToast({ tone: 'info', message: `${controlName} moved here from ${title}` });
      }
    }

    return projectStore.subscribe(reportNewBinding);
  }, [projectStore, shownSlot, haptics, showToast]);
}
