import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { GlassButton } from '@/src/components/GlassButton';
import type { MenuItem } from '@/src/components/overlays/Menu';
import { isSongActive } from '@/src/project/lookup';
import { OutputBanner } from '@/src/screens/shared/OutputBanner';
import { PlayButton } from '@/src/screens/shared/PlayButton';
import { UndoButton } from '@/src/screens/shared/UndoButton';
import { useIsStandalone } from '@/src/stores/appHooks';
import { useCanUndo, useMutationStore, useProjectStore } from '@/src/stores/projectHooks';

import { useInstantSwitchAction, useLayoutAction } from '../actions';
import { SlotPicker } from '../slots/SlotPicker';
import { SlotRow } from '../slots/SlotRow';
import { FillButton } from '../transport/FillButton';
import { TempoControl } from '../transport/TempoControl';
import type { PanelState } from '../usePanelState';

import { CloseProjectButton } from './CloseProjectButton';
import { fitHeaderControls } from './headerControls';
import { MoreMenu } from './MoreMenu';
import { SongIndicator } from './SongIndicator';
import { useSelectTrackItem } from './useSelectTrackItem';

interface ShortHeaderProps {
  slot: number;
  width: number;
  panel: PanelState;
  /** Whether the mutation panel hides the track names. */
  isGridCovered: boolean;
  toolbarActions: MenuItem[];
}

/** One row that replaces the title bar, the slots, the toolbar and the transport. */
export function ShortHeader(props: ShortHeaderProps) {
  const { slot, width, panel, isGridCovered, toolbarActions } = props;
  const isStandalone = useIsStandalone();
  const isSongOn = useProjectStore((state) => isSongActive(state.project.song));
  const canUndo = useCanUndo(slot);
  const undoMutation = useMutationStore((state) => state.undoMutation);
  const selectTrackItem = useSelectTrackItem(slot, panel);
  const controls = fitHeaderControls({ width, isStandalone, isSongOn });

  const menuItems = [...toolbarActions, useLayoutAction(), useInstantSwitchAction()];
  if (isGridCovered) menuItems.unshift(selectTrackItem);
  if (canUndo && !controls.hasUndoButton) {
    menuItems.unshift({ label: 'Undo', icon: 'undo', onSelect: undoMutation });
  }

  return (
    <Box paddingHorizontal="s">
      <Box style={styles.row}>
        {isStandalone && <CloseProjectButton />}
        <Box flex={1} style={styles.row}>
          {controls.hasSlotRow ? (
            <Box flex={1}>
              <SlotRow />
            </Box>
          ) : (
            <SlotPicker slot={slot} />
          )}
          {controls.hasSongChip && <SongIndicator appearance="chip" />}
        </Box>
        <TempoControl size="small" />
        <FillButton width={48} />
        {controls.hasMutateButton && (
          <GlassButton
            label="Mutate"
            icon="mutate"
            aria-expanded={panel.isOpen}
            isActive={panel.isOpen}
            onPress={panel.togglePanel}
          />
        )}
        {controls.hasUndoButton && <UndoButton slot={slot} />}
        <MoreMenu slot={slot} leadingItems={menuItems} />
        <PlayButton />
      </Box>
      {isStandalone && !panel.isOpen && <OutputBanner />}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { height: 58, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
