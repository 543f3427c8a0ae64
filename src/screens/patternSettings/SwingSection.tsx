import { Field } from '@/src/components/Field';
import { ContentRow } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { PillGroup } from '@/src/components/PillGroup';
import { Slider } from '@/src/components/Slider';
import { findSwingBlocker } from '@/src/engine/swing';
import { RANGES } from '@/src/project/limits';
import { SWING_GRIDS } from '@/src/project/options';
import type { Pattern } from '@/src/project/projectSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

const GRID_OPTIONS = SWING_GRIDS.map((value) => ({ value, label: `1/${value}` }));

const BLOCKER_MESSAGES = {
  triplets: 'Swing moves nothing while Triplets is on.',
  gridTooFine: 'Swing moves nothing while its grid is finer than the clock divider.',
};

export function SwingSection({ pattern }: { pattern: Pattern }) {
  const editPattern = useProjectStore((state) => state.editPattern);
  const { slot } = pattern;
  const blocker = findSwingBlocker(pattern);
  return (
    <Section title="Swing" footer={blocker === null ? undefined : BLOCKER_MESSAGES[blocker]}>
      <ContentRow>
        <Field label="Amount">
          <Slider
            label="Swing amount"
            unit="%"
            range={RANGES.swing}
            value={pattern.swing}
            onChange={(swing) => editPattern(slot, (draft) => (draft.swing = swing))}
          />
        </Field>
      </ContentRow>
      <ContentRow>
        <Field label="Grid">
          <PillGroup
            label="Swing grid"
            options={GRID_OPTIONS}
            value={pattern.swingGrid}
            onChange={(swingGrid) => editPattern(slot, (draft) => (draft.swingGrid = swingGrid))}
          />
        </Field>
      </ContentRow>
    </Section>
  );
}
