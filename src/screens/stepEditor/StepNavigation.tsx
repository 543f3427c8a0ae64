import { GlassButton } from '@/src/components/GlassButton';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';

interface StepNavigationProps {
  stepIndex: number;
  stepCount: number;
  onChange: (stepIndex: number) => void;
}

/** Previous and Next, which wrap around as the track does. */
export function StepNavigation({ stepIndex, stepCount, onChange }: StepNavigationProps) {
  const { haptics } = useControlEnvironment();

  function moveSelection(offset: number) {
    haptics.playSelection();
    onChange((stepIndex + offset + stepCount) % stepCount);
  }

  return (
    <>
      <GlassButton label="Previous step" icon="back" onPress={() => moveSelection(-1)} />
      <GlassButton label="Next step" icon="forward" onPress={() => moveSelection(1)} />
    </>
  );
}
