import type { MenuItem } from '@/src/components/overlays/Menu';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { getPattern } from '@/src/project/lookup';
import { useProjectStores } from '@/src/stores/projectHooks';

import type { PanelState } from '../usePanelState';

/** Returns the menu item that changes the mutation panel's track while the panel covers the grid. */
export function useSelectTrackItem(slot: number, panel: PanelState): MenuItem {
  const dialogs = useDialogs();
  const { projectStore } = useProjectStores();

  async function pickTrack() {
    const { tracks } = getPattern(projectStore.getState().project, slot);
    const trackIndex = await dialogs.pickOption({
      title: 'Track to mutate',
      options: tracks.map(({ name }, index) => ({ value: index, label: name })),
      value: tracks.findIndex(({ id }) => id === panel.selectedTrackId),
    });
    if (trackIndex !== null) panel.selectTrack(trackIndex);
  }

  return { label: 'Select track', icon: 'reorder', onSelect: () => void pickTrack() };
}
