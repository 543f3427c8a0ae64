import { listBeatPositions } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import type { Meter } from '@/src/project/meter';
import type { Step } from '@/src/project/trackSchema';

import { Box } from '../Box';

import { LockDot, StepCell } from './StepCell';

interface StepStripProps {
  steps: readonly Step[];
  length: number;
  /** The number of columns; those beyond `length` stay blank. */
  stepCount: number;
  meter: Meter;
  trackColor: string;
  height: number;
}

/** A read-only picture of one track. */
export function StepStrip({ steps, length, stepCount, meter, trackColor, height }: StepStripProps) {
  const isDense = stepCount > 16;
  return (
    <Box height={height} flexDirection="row" style={{ gap: isDense ? 1 : 2 }} aria-hidden>
      {listBeatPositions(meter, stepCount).map(({ beatIndex }, stepIndex) => {
        const step = getElement(steps, stepIndex);
        if (stepIndex >= length) return <Box key={stepIndex} flex={1} />;
        return (
          <StepCell
            key={stepIndex}
            step={step}
            trackColor={trackColor}
            beatIndex={beatIndex}
            radius={isDense ? 2 : 4}
            isOnCard
          >
            <LockDot step={step} />
          </StepCell>
        );
      })}
    </Box>
  );
}
