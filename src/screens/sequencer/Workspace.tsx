import { StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/src/components/Banner';
import { Box } from '@/src/components/Box';
import { MutationPanel, type PanelPlacement } from '@/src/screens/mutationPanel/MutationPanel';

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

function getPanelStyle(placement: PanelPlacement, bottomInset: number): ViewStyle {
  switch (placement) {
    case 'bottom':
      return {};
    case 'side':
      return {
        width: SIDE_PANEL_WIDTH,
        paddingRight: PANEL_MARGIN,
        paddingBottom: Math.max(bottomInset, PANEL_MARGIN),
      };
    case 'cover':
      return { flex: 1, paddingBottom: bottomInset };
  }
}

/** The grid and the mutation panel. A panel that covers the grid uncovers it during pin mode. */
export function Workspace({ slot, layout, panel, onEditStep }: WorkspaceProps) {
  const { panelPlacement } = layout;
  const insets = useSafeAreaInsets();
  const isPanelHidden = panelPlacement === 'cover' && panel.isPinMode;
  const isGridHidden = panelPlacement === 'cover' && !panel.isPinMode;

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
        <Box style={isPanelHidden ? styles.hidden : getPanelStyle(panelPlacement, insets.bottom)}>
          <MutationPanel
            trackId={panel.selectedTrackId}
            isPinMode={panel.isPinMode}
            onPinModeChange={panel.setPinMode}
            onClose={panel.closePanel}
            placement={panelPlacement}
          />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
