import type { Size } from '@/src/hooks/useLayoutSize';

export const MENU_COLUMN_WIDTH = 250;
export const MENU_ROW_HEIGHT = 44;
export const MENU_PADDING = 8;

interface MenuLayout {
  columnCount: number;
  rowCount: number;
  maxHeight: number;
}

/** Adds columns until the items fit. A menu that must still scroll ends on half a row, as a cue. */
export function getMenuLayout(itemCount: number, availableSize: Size): MenuLayout {
  const fittingRowCount = Math.floor((availableSize.height - 2 * MENU_PADDING) / MENU_ROW_HEIGHT);
  const fittingColumnCount = Math.max(1, Math.floor(availableSize.width / MENU_COLUMN_WIDTH));
  const columnCount = Math.min(Math.ceil(itemCount / fittingRowCount), fittingColumnCount);
  const rowCount = Math.ceil(itemCount / columnCount);
  const scrollingHeight = MENU_PADDING + (fittingRowCount - 0.5) * MENU_ROW_HEIGHT;
  const maxHeight = rowCount > fittingRowCount ? scrollingHeight : availableSize.height;
  return { columnCount, rowCount, maxHeight };
}
