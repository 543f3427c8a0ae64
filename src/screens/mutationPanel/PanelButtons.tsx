import { Box } from '@/src/components/Box';
import type { TrackLocation } from '@/src/project/lookup';
import { MutateModulationButton, MutateTrackButton } from '@/src/screens/shared/MutateButtons';

import { AutoOptionsButton, KeepVariationButton } from './auto/AutoButtons';
import { BaselineButtons } from './BaselineButtons';

export type PanelTab = 'triggers' | 'modulation' | 'auto';

/** Shared by all tabs, so that the primary button has one position. */
const SECONDARY_BUTTONS_WIDTH = 142;

interface PanelButtonsProps {
  location: TrackLocation;
  tab: PanelTab;
  /** In a narrow panel, "Mutate modulation" fits only without its icon. */
  isNarrow: boolean;
}

export function PanelButtons({ location: { pattern, track }, tab, isNarrow }: PanelButtonsProps) {
  const icon = isNarrow ? undefined : 'mutate';
  return (
    <Box flexDirection="row" gap="s">
      <Box minWidth={SECONDARY_BUTTONS_WIDTH} flexDirection="row" gap="s">
        {tab === 'auto' ? <AutoOptionsButton track={track} /> : <BaselineButtons track={track} />}
      </Box>
      {tab === 'triggers' && <MutateTrackButton track={track} icon={icon} />}
      {tab === 'modulation' && <MutateModulationButton track={track} meter={pattern} icon={icon} />}
      {tab === 'auto' && <KeepVariationButton track={track} />}
    </Box>
  );
}
