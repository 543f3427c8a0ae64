import { useState } from 'react';

import { Button } from '@/src/components/Button';
import type { Option } from '@/src/components/option';
import { Dialog } from '@/src/components/overlays/Dialog';
import { PillGroup } from '@/src/components/PillGroup';
import { Text } from '@/src/components/Text';
import { EVOLVE_CYCLE_LENGTHS } from '@/src/project/options';
import { formatCount } from '@/src/screens/shared/textFormat';

import type { AutoSettings } from './autoMessages';

export type AutoOptions = Pick<AutoSettings, 'scope' | 'cycleLength'>;

const SCOPE_OPTIONS: Option<AutoOptions['scope']>[] = [
  { value: 'triggers', label: 'Triggers' },
  { value: 'modulation', label: 'Modulation' },
  { value: 'both', label: 'Both' },
];

const CYCLE_OPTIONS = EVOLVE_CYCLE_LENGTHS.map((value) => ({
  value,
  label: formatCount(value, 'variation'),
}));

interface AutoOptionsDialogProps {
  initialOptions: AutoOptions;
  onClose: (options: AutoOptions | null) => void;
}

export function AutoOptionsDialog({ initialOptions, onClose }: AutoOptionsDialogProps) {
  const [scope, setScope] = useState(initialOptions.scope);
  const [cycleLength, setCycleLength] = useState(initialOptions.cycleLength);
  return (
    <Dialog
      title="Auto mutation"
      onCancel={() => onClose(null)}
      action={<Button label="Save" isFlexible onPress={() => onClose({ scope, cycleLength })} />}
    >
      <Text variant="footnote" paddingBottom="xxs">
        Each variation changes
      </Text>
      <PillGroup label="Changes" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      <Text variant="footnote" paddingTop="m" paddingBottom="xxs">
        Evolve returns to your beat every
      </Text>
      <PillGroup
        label="Evolve returns every"
        options={CYCLE_OPTIONS}
        value={cycleLength}
        onChange={setCycleLength}
      />
    </Dialog>
  );
}
