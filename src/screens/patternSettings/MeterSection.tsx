import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { PickerRow } from '@/src/components/list/controlRows';
import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { createNumberOptions } from '@/src/components/option';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Pill } from '@/src/components/Pill';
import { Text } from '@/src/components/Text';
import { listRangeValues, RANGES } from '@/src/project/limits';
import { TIME_SIGNATURE_DENOMINATORS } from '@/src/project/options';
import { setStepCount } from '@/src/project/patternEdits';
import type { Pattern } from '@/src/project/projectSchema';
import { useProjectStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

const PICKER_COLUMN_COUNT = 4;

interface NumberPillProps<Value> {
  title: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function NumberPill<Value extends number>({
  title,
  values,
  value,
  onChange,
}: NumberPillProps<Value>) {
  const dialogs = useDialogs();

  async function pickValue() {
    const pickedValue = await dialogs.pickOption({
      title,
      options: createNumberOptions(values),
      value,
      columnCount: PICKER_COLUMN_COUNT,
    });
    if (pickedValue !== null) onChange(pickedValue);
  }

  return (
    <Pill
      label={String(value)}
      aria-label={`${title}, ${value}`}
      onPress={() => void pickValue()}
      style={styles.pill}
    />
  );
}

export function MeterSection({ pattern }: { pattern: Pattern }) {
  const editPattern = useProjectStore((state) => state.editPattern);
  const { slot } = pattern;
  const timeSignature = (
    <Box flexDirection="row" alignItems="center" gap="s">
      <NumberPill
        title="Beats per bar"
        values={listRangeValues(RANGES.tsNum)}
        value={pattern.tsNum}
        onChange={(tsNum) => editPattern(slot, (draft) => (draft.tsNum = tsNum))}
      />
      <Text color="secondaryText" aria-hidden>
        /
      </Text>
      <NumberPill
        title="Beat unit"
        values={TIME_SIGNATURE_DENOMINATORS}
        value={pattern.tsDen}
        onChange={(tsDen) => editPattern(slot, (draft) => (draft.tsDen = tsDen))}
      />
    </Box>
  );

  return (
    <Section>
      <PickerRow
        title="Steps"
        options={createNumberOptions(listRangeValues(RANGES.stepCount))}
        columnCount={PICKER_COLUMN_COUNT}
        value={pattern.stepCount}
        onChange={(stepCount) => editPattern(slot, (draft) => setStepCount(draft, stepCount))}
      />
      <Row title="Time signature" accessory={timeSignature} />
    </Section>
  );
}

const styles = StyleSheet.create({ pill: { minWidth: TOUCH_TARGET } });
