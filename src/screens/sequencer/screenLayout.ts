import type { Size } from '@/src/hooks/useLayoutSize';
import type { PanelPlacement } from '@/src/screens/mutationPanel/MutationPanel';

export const SIDE_PANEL_WIDTH = 344;
const MIN_GRID_WIDTH = 320;
const MIN_TABLET_SIZE = 700;
/** Below this height, the slot row and the bottom panel together leave too little of the grid. */
const MIN_HEIGHT_FOR_SLOTS_AND_PANEL = 720;

export interface ScreenLayout {
  isTablet: boolean;
  /** `null` while the mutation panel is closed. */
  panelPlacement: PanelPlacement | null;
  /** Whether the slot row folds into the header to make room for the bottom panel. */
  isHeaderCondensed: boolean;
  isGridDense: boolean;
  gridWidth: number;
}

interface WindowState {
  /** The window without its safe-area insets. */
  safeSize: Size;
  isShort: boolean;
  isPanelOpen: boolean;
}

function getPanelPlacement({ safeSize, isShort, isPanelOpen }: WindowState) {
  if (!isPanelOpen) return null;
  if (!isShort) return 'bottom';
  return safeSize.width >= SIDE_PANEL_WIDTH + MIN_GRID_WIDTH ? 'side' : 'cover';
}

export function getScreenLayout(windowState: WindowState): ScreenLayout {
  const { width, height } = windowState.safeSize;
  const panelPlacement = getPanelPlacement(windowState);
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIZE;
  return {
    isTablet,
    panelPlacement,
    isHeaderCondensed: panelPlacement === 'bottom' && height < MIN_HEIGHT_FOR_SLOTS_AND_PANEL,
    isGridDense: windowState.isShort || (windowState.isPanelOpen && !isTablet),
    gridWidth: panelPlacement === 'side' ? width - SIDE_PANEL_WIDTH : width,
  };
}
