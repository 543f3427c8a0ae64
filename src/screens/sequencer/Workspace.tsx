import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/src/components/Banner';
import { Box } from '@/src/components/Box';
import { MutationPanel } from '@/src/screens/mutationPanel/MutationPanel';

import { Grid } from './grid/Grid';
import type { StepAddress } from './grid/gridContext';
import { SIDE_PANEL_WIDTH, type ScreenLayout } from './screenLayout';
import type { PanelState } from './usePanelState';

const PANEL_MARGIN = 4;

interface WorkspaceProps {
  slot: number;
  layout: ScreenLayout;
  panel: PanelState;
  onEditStep: (address: StepAddress) => void;
}

function PinModeBanner({ onDone }: { onDone: () => void }) {
  return (
    <Box paddingHorizontal="s">
      <Banner
        tone="info"
        icon="pin"
        message="Tap steps to pin them"
        action={{ label: 'Done', onPress: onDone }}
      />
    </Box>
  );
}

/** The grid and the mutation panel. A panel that covers the grid uncovers it during pin mode. */
export function Workspace({ slot, layout, panel, onEditStep }: WorkspaceProps) {
  const { panelPlacement } = layout;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PANEL_MARGIN);
  const isPanelHidden = panelPlacement === 'cover' && panel.isPinMode;
  const isGridHidden = panelPlacement === 'cover' && !panel.isPinMode;
  const isBottom = panelPlacement === 'bottom';

  return (
    <Box flex={1} flexDirection={panelPlacement === 'side' ? 'row' : 'column'}>
      {isPanelHidden && <PinModeBanner onDone={() => panel.setPinMode(false)} />}
      <Box flex={1} style={isGridHidden && styles.hidden}>
        <Grid
          slot={slot}
          width={layout.gridWidth}
          isTablet={layout.isTablet}
          isDense={layout.isGridDense}
          selectedTrackId={panel.isOpen ? panel.selectedTrackId : null}
          isPinMode={panel.isPinMode}
          onSelectTrack={panel.selectTrack}
          onEditStep={onEditStep}
        />
      </Box>
      {panelPlacement !== null && (
        <Box
          style={[
            styles[panelPlacement],
            !isBottom && { paddingBottom },
            isPanelHidden && styles.hidden,
          ]}
        >
          <MutationPanel
            trackId={panel.selectedTrackId}
            isPinMode={panel.isPinMode}
            onPinModeChange={panel.setPinMode}
            onClose={panel.closePanel}
            placement={isBottom ? 'bottom' : 'side'}
          />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  bottom: {},
  side: { width: SIDE_PANEL_WIDTH, paddingRight: PANEL_MARGIN },
  cover: { flex: 1, paddingHorizontal: PANEL_MARGIN },
  hidden: { display: 'none' },
});
