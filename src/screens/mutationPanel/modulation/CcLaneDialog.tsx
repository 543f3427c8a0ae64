import { useState } from 'react';

import { Box } from '@/src/components/Box';
import { Button } from '@/src/components/Button';
import { Dialog } from '@/src/components/overlays/Dialog';
import { RangeSlider } from '@/src/components/Slider';
import { Text } from '@/src/components/Text';
import { RANGES, type NumberRange } from '@/src/project/limits';
import type { CcLane } from '@/src/project/trackSchema';

export type CcLaneDialogResult = { action: 'save'; range: NumberRange } | { action: 'remove' };

interface CcLaneDialogProps {
  ccLane: CcLane;
  onClose: (result: CcLaneDialogResult | null) => void;
}

export function CcLaneDialog({ ccLane, onClose }: CcLaneDialogProps) {
  const [range, setRange] = useState<NumberRange>({ min: ccLane.min, max: ccLane.max });
  return (
    <Dialog
      title={`CC ${ccLane.cc} lane`}
      onCancel={() => onClose(null)}
      action={<Button label="Save" isFlexible onPress={() => onClose({ action: 'save', range })} />}
    >
      <Text variant="footnote">Mutation stays within this range</Text>
      <RangeSlider
        label={`CC ${ccLane.cc}`}
        range={RANGES.dataByte}
        value={range}
        onChange={setRange}
      />
      <Box gap="s" paddingTop="m">
        <Button
          label="Remove lane"
          icon="remove"
          variant="destructive"
          onPress={() => onClose({ action: 'remove' })}
        />
        <Text variant="footnote" textAlign="center">
          Its range and depth are lost. Values already on the steps stay until you erase them.
        </Text>
      </Box>
    </Dialog>
  );
}
