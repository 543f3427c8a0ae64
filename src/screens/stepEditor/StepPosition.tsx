import { Box } from '@/src/components/Box';
import { StepStrip } from '@/src/components/steps/StepStrip';
import type { TrackLocation } from '@/src/project/lookup';
import { useShownSteps } from '@/src/stores/projectHooks';
import { getTrackColor } from '@/src/theme/trackColors';

interface StepPositionProps {
  location: TrackLocation;
  stepIndex: number;
}

/** The track with the edited step underlined, since the sheet covers most of the grid. */
export function StepPosition({ location, stepIndex }: StepPositionProps) {
  const { pattern, track, trackIndex } = location;
  const steps = useShownSteps(track);
  const stepPercent = 100 / pattern.stepCount;
  return (
    <Box marginHorizontal="l" paddingVertical="xs" gap="xxs">
      <StepStrip
        steps={steps}
        length={track.length}
        stepCount={pattern.stepCount}
        meter={pattern}
        trackColor={getTrackColor(trackIndex)}
        height={24}
      />
      <Box
        left={`${stepIndex * stepPercent}%`}
        width={`${stepPercent}%`}
        height={3}
        borderRadius="round"
        backgroundColor="text"
      />
    </Box>
  );
}
