import { clampToRange } from '@/src/project/limits';
import type { Theme } from '@/src/theme/theme';

/** From this width on, a page holds the layout's `wideStepCount`. */
const MIN_WIDE_WIDTH = 640;
/** Both keep the cells of a very short pattern from stretching across the window. */
const MIN_COLUMN_COUNT = 8;
const MIN_PAGE_FRACTION = 3 / 8;

const PHONE_SIZES = { margin: 8, headerWidth: 100, extraCellHeight: 0 };
const TABLET_SIZES = { margin: 14, headerWidth: 164, extraCellHeight: 14 };
const DENSE_HEIGHT_REDUCTION = 6;
const COMPACT_ROW_GAP = 6;

interface GridOptions {
  width: number;
  stepCount: number;
  tokens: Theme['grid'];
  isComfort: boolean;
  isTablet: boolean;
  /** Lowers the compact rows, where a short window or the mutation panel leaves little height. */
  isDense: boolean;
}

export interface GridMetrics {
  /** Whether each track's header sits above its cells, and the cells carry captions. */
  isComfort: boolean;
  isTablet: boolean;
  margin: number;
  /** The width of the column of track headers; 0 in the comfort layout. */
  headerWidth: number;
  /** The number of steps on one page. */
  columnCount: number;
  pageCount: number;
  /** The width of one row of cells, including half a `cellGap` at each end. */
  cellsWidth: number;
  cellHeight: number;
  pitchCellHeight: number;
  rowGap: number;
  cellGap: number;
  cellRadius: number;
}

export function getGridMetrics(options: GridOptions): GridMetrics {
  const { width, stepCount, tokens, isComfort, isTablet, isDense } = options;
  const sizes = isTablet ? TABLET_SIZES : PHONE_SIZES;
  const headerWidth = isComfort ? 0 : sizes.headerWidth;
  const maxColumnCount = width >= MIN_WIDE_WIDTH ? tokens.wideStepCount : tokens.narrowStepCount;
  const columnCount = clampToRange(stepCount, {
    min: Math.max(MIN_COLUMN_COUNT, maxColumnCount * MIN_PAGE_FRACTION),
    max: maxColumnCount,
  });
  const denseCellHeight = tokens.cellHeight - DENSE_HEIGHT_REDUCTION;
  return {
    isComfort,
    isTablet,
    margin: sizes.margin,
    headerWidth,
    columnCount,
    pageCount: Math.ceil(stepCount / columnCount),
    cellsWidth: width - 2 * sizes.margin - headerWidth,
    cellHeight: isDense && !isComfort ? denseCellHeight : tokens.cellHeight + sizes.extraCellHeight,
    pitchCellHeight: denseCellHeight,
    rowGap: isComfort ? tokens.cellGap : COMPACT_ROW_GAP,
    cellGap: tokens.cellGap,
    cellRadius: tokens.cellRadius,
  };
}

/** The steps that the grid shows at once. The last page can reach beyond the pattern's end. */
export interface Page {
  firstStepIndex: number;
  columnCount: number;
}

export function listPageStepIndices({ firstStepIndex, columnCount }: Page): number[] {
  return Array.from({ length: columnCount }, (_, columnIndex) => firstStepIndex + columnIndex);
}

/** Returns the column of a loop of `length` steps, or `null` while it is idle or on another page. */
export function findPlayheadColumn(elapsedStepCount: number, length: number, page: Page) {
  'worklet';
  if (elapsedStepCount < 0) return null;
  const columnIndex = (elapsedStepCount % length) - page.firstStepIndex;
  return columnIndex >= 0 && columnIndex < page.columnCount ? columnIndex : null;
}
