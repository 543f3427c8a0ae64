import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/src/components/Box';
import { useIsShortWindow, useRootSize } from '@/src/hooks/useRootSize';
import { StepEditorSheet } from '@/src/screens/stepEditor/StepEditorSheet';
import { useShownSlot } from '@/src/stores/projectHooks';

import { useToolbarActions } from './actions';
import type { StepAddress } from './grid/gridContext';
import { ShortHeader } from './header/ShortHeader';
import { TallHeader } from './header/TallHeader';
import { PlayheadContext, useClockPlayhead } from './playhead';
import { getScreenLayout } from './screenLayout';
import { BottomBar } from './transport/BottomBar';
import { usePanelState } from './usePanelState';
import { Workspace } from './Workspace';

export function SequencerScreen() {
  const insets = useSafeAreaInsets();
  const rootSize = useRootSize();
  const isShort = useIsShortWindow();
  const slot = useShownSlot();
  const playhead = useClockPlayhead();
  const panel = usePanelState(slot);
  const toolbarActions = useToolbarActions(slot, panel);
  const [editedStep, setEditedStep] = useState<StepAddress | null>(null);

  const safeSize = {
    width: rootSize.width - insets.left - insets.right,
    height: rootSize.height - insets.top - insets.bottom,
  };
  const layout = getScreenLayout({ safeSize, isShort, isPanelOpen: panel.isOpen });

  return (
    <Box flex={1} backgroundColor="background">
      <PlayheadContext value={playhead}>
        <Box
          flex={1}
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          {isShort ? (
            <ShortHeader
              slot={slot}
              width={safeSize.width}
              panel={panel}
              isGridCovered={layout.panelPlacement === 'cover'}
              toolbarActions={toolbarActions}
            />
          ) : (
            <TallHeader slot={slot} layout={layout} />
          )}
          <Workspace slot={slot} layout={layout} panel={panel} onEditStep={setEditedStep} />
          {!isShort && <BottomBar width={safeSize.width} toolbarActions={toolbarActions} />}
        </Box>
      </PlayheadContext>
      {editedStep && (
        <StepEditorSheet
          trackId={editedStep.trackId}
          initialStepIndex={editedStep.stepIndex}
          onClose={() => setEditedStep(null)}
        />
      )}
    </Box>
  );
}
