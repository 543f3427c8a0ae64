import { Banner } from '@/src/components/Banner';
import { Box } from '@/src/components/Box';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { useMidiStore } from '@/src/stores/appHooks';
import { listActiveOutputs } from '@/src/stores/midiStore';

interface OutputBannerProps {
  /** Aligns the banner with the Sequencer's slots. Turn it off among list sections. */
  hasMargin?: boolean;
}

/** Warns while no output receives the notes. For the standalone app only. */
export function OutputBanner({ hasMargin = true }: OutputBannerProps) {
  const { openScreen } = useProjectNavigation();
  const hasOutput = useMidiStore((state) => listActiveOutputs(state).length > 0);
  if (hasOutput) return null;
  return (
    <Box paddingHorizontal={hasMargin ? 'xxs' : 'none'} paddingBottom={hasMargin ? 'xs' : 'none'}>
      <Banner
        tone="warning"
        message="No MIDI output selected"
        action={{ label: 'Choose', onPress: () => openScreen({ screen: 'midi' }) }}
      />
    </Box>
  );
}
