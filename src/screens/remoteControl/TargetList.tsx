import { useEffect, useState } from 'react';

import { Section } from '@/src/components/list/Section';
import { findTargetBinding, listTargets } from '@/src/midi/remoteControl';
import type { RemoteAction } from '@/src/project/options';
import { useProjectStore, useRemoteStore, useShownSlot } from '@/src/stores/projectHooks';

import { TargetRow } from './TargetRow';
import { describeTarget } from './targetText';
import { useLearnFeedback } from './useLearnFeedback';

const LEARN_HINT = 'Tap Learn, then press a pad or button on your controller to assign it.';

const ACTION_HINTS: Record<RemoteAction, string> = {
  selectPattern: 'Selecting an empty slot creates a pattern.',
  muteTrack: 'A control mutes the track with the same number in every pattern.',
};

/** Lists every target of `action`. Unmounting it ends listening. */
export function TargetList({ action, hasInput }: { action: RemoteAction; hasInput: boolean }) {
  const project = useProjectStore((state) => state.project);
  const shownSlot = useShownSlot();
  const setLearningTarget = useRemoteStore((state) => state.setLearningTarget);
  const [expandedBindingId, setExpandedBindingId] = useState<string | null>(null);

  useLearnFeedback();
  useEffect(() => () => setLearningTarget(null), [setLearningTarget]);

  return (
    <Section footer={`${LEARN_HINT} ${ACTION_HINTS[action]}`}>
      {listTargets(action).map((target) => {
        const binding = findTargetBinding(project.remoteBindings, target);
        return (
          <TargetRow
            key={target.target}
            target={target}
            description={describeTarget(project, shownSlot, target)}
            binding={binding}
            hasInput={hasInput}
            isExpanded={binding?.id === expandedBindingId}
            onExpandedBindingChange={setExpandedBindingId}
          />
        );
      })}
    </Section>
  );
}
