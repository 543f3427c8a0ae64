import { Box } from '@/src/components/Box';

import { Grid } from './grid/Grid';
import type { StepAddress } from './grid/gridContext';
import type { ScreenLayout } from './screenLayout';
import type { PanelState } from './usePanelState';

interface WorkspaceProps {
  slot: number;
  layout: ScreenLayout;
  panel: PanelState;
  onEditStep: (address: StepAddress) => void;
}

/** The grid and, while it is open, the mutation panel. */
export function Workspace({ slot, layout, panel, onEditStep }: WorkspaceProps) {
  return (
    <Box flex={1}>
      <Grid
        slot={slot}
        width={layout.gridWidth}
        isTablet={layout.isTablet}
        selectedTrackId={panel.isOpen ? panel.selectedTrackId : null}
        isPinMode={panel.isPinMode}
        onSelectTrack={panel.selectTrack}
        onEditStep={onEditStep}
      />
    </Box>
  );
}
