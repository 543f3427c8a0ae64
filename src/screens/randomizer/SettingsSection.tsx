import type { ReactNode } from 'react';

import { Box } from '@/src/components/Box';
import { Field } from '@/src/components/Field';
import { ContentRow } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { RANGE_VALUE_WIDTH, RangeSlider, Slider } from '@/src/components/Slider';
import { Stepper } from '@/src/components/Stepper';
import { Text } from '@/src/components/Text';
import { RANGES } from '@/src/project/limits';
import type { RandomizerSettings, Track } from '@/src/project/trackSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

function FieldRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <ContentRow>
      <Field label={label}>{children}</Field>
    </ContentRow>
  );
}

export function SettingsSection({ track }: { track: Track }) {
  const editTrack = useProjectStore((state) => state.editTrack);
  const { density, velMin, velMax, probMin, probMax, ratchetMax, mutateAmount } = track.randomizer;

  function updateSettings(fields: Partial<RandomizerSettings>) {
    editTrack(track.id, (draft) => Object.assign(draft.randomizer, fields));
  }

  return (
    <Section title={track.name} footer="Locked tracks never change.">
      <FieldRow label="Density">
        <Slider
          label="Density"
          unit="%"
          valueWidth={RANGE_VALUE_WIDTH}
          range={RANGES.density}
          value={density}
          onChange={(value) => updateSettings({ density: value })}
        />
      </FieldRow>
      <FieldRow label="Velocity">
        <RangeSlider
          label="Velocity"
          range={RANGES.velocity}
          value={{ min: velMin, max: velMax }}
          onChange={({ min, max }) => updateSettings({ velMin: min, velMax: max })}
        />
      </FieldRow>
      <FieldRow label="Probability">
        <RangeSlider
          label="Probability"
          unit="%"
          range={RANGES.probability}
          value={{ min: probMin, max: probMax }}
          onChange={({ min, max }) => updateSettings({ probMin: min, probMax: max })}
        />
      </FieldRow>
      <FieldRow label="Ratchets up to">
        <Box flexDirection="row" alignItems="center" justifyContent="flex-end" gap="m">
          <Text variant="subhead" color="secondaryText" isTabular aria-hidden>
            {ratchetMax}
          </Text>
          <Stepper
            label="ratchets"
            range={RANGES.ratchet}
            value={ratchetMax}
            onChange={(value) => updateSettings({ ratchetMax: value })}
          />
        </Box>
      </FieldRow>
      <FieldRow label="Mutation">
        <Slider
          label="Mutation amount"
          unit="%"
          valueWidth={RANGE_VALUE_WIDTH}
          range={RANGES.mutateAmount}
          value={mutateAmount}
          onChange={(value) => updateSettings({ mutateAmount: value })}
        />
      </FieldRow>
    </Section>
  );
}
