import { Field } from '@/src/components/Field';
import { PillGroup } from '@/src/components/PillGroup';
import { Slider } from '@/src/components/Slider';
import { getTriggerChangeCount } from '@/src/mutation/mutateTriggers';
import { RANGES } from '@/src/project/limits';
import { MUTATION_STYLES, type MutationStyle } from '@/src/project/options';
import type { Track } from '@/src/project/trackSchema';
import { findTriggerDisabledReason } from '@/src/screens/shared/mutationMessages';
import { formatCount } from '@/src/screens/shared/textFormat';
import { useProjectStore } from '@/src/stores/projectHooks';

import { PanelNotice, type Notice } from './PanelNotice';

const STYLE_TEXTS: Record<MutationStyle, { label: string; description: string }> = {
  mix: { label: 'Mix', description: 'Adds and removes hits, and stays about as busy.' },
  shift: { label: 'Shift', description: 'Moves hits to empty steps nearby.' },
  add: { label: 'Add', description: 'Only adds hits.' },
  thin: { label: 'Thin', description: 'Only removes hits, off-beat ones first.' },
};

const STYLE_OPTIONS = MUTATION_STYLES.map((value) => ({ value, label: STYLE_TEXTS[value].label }));

function getNotice(track: Track): Notice {
  const disabledReason = findTriggerDisabledReason(track);
  if (disabledReason !== undefined) {
    return { title: 'Nothing can change.', detail: disabledReason, isWarning: true };
  }
  return {
    title: `Changes ${getTriggerChangeCount(track)} of ${formatCount(track.length, 'step')}.`,
    detail: STYLE_TEXTS[track.mutation.style].description,
    isWarning: false,
  };
}

export function TriggersTab({ track }: { track: Track }) {
  const editTrack = useProjectStore((state) => state.editTrack);
  return (
    <>
      <Field label="Amount">
        <Slider
          label="Mutation amount"
          unit="%"
          range={RANGES.mutateAmount}
          value={track.randomizer.mutateAmount}
          onChange={(amount) =>
            editTrack(track.id, (draft) => (draft.randomizer.mutateAmount = amount))
          }
        />
      </Field>
      <Field label="Style">
        <PillGroup
          label="Style"
          emphasis="tinted"
          options={STYLE_OPTIONS}
          value={track.mutation.style}
          onChange={(style) => editTrack(track.id, (draft) => (draft.mutation.style = style))}
        />
      </Field>
      <PanelNotice {...getNotice(track)} />
    </>
  );
}
