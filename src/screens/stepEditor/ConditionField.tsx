import { PillGroup } from '@/src/components/PillGroup';
import { NAMED_CONDITIONS, RATIO_CONDITIONS, type Condition } from '@/src/project/options';

import { GroupLabel } from './GroupLabel';
import type { EditableStep } from './useEditableStep';

const CONDITION_TEXTS: Record<Condition, { label: string; description: string }> = {
  always: { label: 'Always', description: 'Every loop' },
  first: { label: 'First', description: 'Only the first loop' },
  notFirst: { label: 'Not first', description: 'Every loop but the first' },
  fill: { label: 'Fill', description: 'Only while Fill is held' },
  notFill: { label: 'Not fill', description: 'Unless Fill is held' },
  '1:2': { label: '1:2', description: 'Loop 1 of every 2' },
  '2:2': { label: '2:2', description: 'Loop 2 of every 2' },
  '1:4': { label: '1:4', description: 'Loop 1 of every 4' },
  '2:4': { label: '2:4', description: 'Loop 2 of every 4' },
  '3:4': { label: '3:4', description: 'Loop 3 of every 4' },
  '4:4': { label: '4:4', description: 'Loop 4 of every 4' },
};

const OPTION_ROWS = [NAMED_CONDITIONS, RATIO_CONDITIONS].map((conditions) =>
  conditions.map((value) => ({ value, label: CONDITION_TEXTS[value].label })),
);

export function ConditionField({ step, editStep }: EditableStep) {
  return (
    <>
      <GroupLabel title="Condition" detail={CONDITION_TEXTS[step.condition].description} />
      {OPTION_ROWS.map((options, rowIndex) => (
        <PillGroup
          key={rowIndex}
          label="Condition"
          options={options}
          value={step.condition}
          onChange={(condition) => editStep((draft) => (draft.condition = condition))}
        />
      ))}
    </>
  );
}
