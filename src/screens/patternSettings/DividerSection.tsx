import { SwitchRow } from '@/src/components/list/controlRows';
import { ContentRow } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { PillGroup } from '@/src/components/PillGroup';
import {
  createDivider,
  getStraightDivider,
  isTripletDivider,
  type StraightDivider,
} from '@/src/project/dividers';
import { STRAIGHT_DIVIDERS } from '@/src/project/options';
import type { Pattern } from '@/src/project/projectSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

import { describePatternLength } from './describePatternLength';

const DIVIDER_OPTIONS = STRAIGHT_DIVIDERS.map((value) => ({ value, label: value }));

export function DividerSection({ pattern }: { pattern: Pattern }) {
  const editPattern = useProjectStore((state) => state.editPattern);
  const straightDivider = getStraightDivider(pattern.clockDivider);
  const hasTriplets = isTripletDivider(pattern.clockDivider);

  function setDivider(divider: StraightDivider, isTriplet: boolean) {
    editPattern(pattern.slot, (draft) => (draft.clockDivider = createDivider(divider, isTriplet)));
  }

  return (
    <Section title="Clock divider" footer={describePatternLength(pattern)}>
      <ContentRow>
        <PillGroup
          label="Clock divider"
          options={DIVIDER_OPTIONS}
          value={straightDivider}
          onChange={(divider) => setDivider(divider, hasTriplets)}
        />
      </ContentRow>
      <SwitchRow
        label="Triplets"
        value={hasTriplets}
        onChange={(isTriplet) => setDivider(straightDivider, isTriplet)}
      />
    </Section>
  );
}
