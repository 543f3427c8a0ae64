import { Banner } from '@/src/components/Banner';
import { Box } from '@/src/components/Box';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { useMidiStore } from '@/src/stores/appHooks';
import { listActiveOutputs } from '@/src/stores/midiStore';

/** Warns while no output receives the notes. For the standalone app only. */
export function OutputBanner() {
  const { openScreen } = useProjectNavigation();
  const hasOutput = useMidiStore((state) => listActiveOutputs(state).length > 0);
  if (hasOutput) return null;
  return (
    <Box paddingHorizontal="xxs" paddingBottom="xs">
      <Banner
        tone="warning"
        message="No MIDI output selected"
        action={{ label: 'Choose', onPress: () => openScreen({ screen: 'midi' }) }}
      />
    </Box>
  );
}
