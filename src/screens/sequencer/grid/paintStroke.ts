export interface CellValue {
  stepIndex: number;
  /** Whether the cell shows a hit or, in pin mode, whether its step is pinned. */
  isSet: boolean;
}

/** One drag across a row. It gives every cell it reaches the opposite of its first cell's value. */
interface PaintStroke {
  beginAt: (columnIndex: number, cells: readonly CellValue[]) => void;
  /** Returns the cells to invert, each once per stroke, including any that a fast drag skipped. */
  extendTo: (columnIndex: number, cells: readonly CellValue[]) => CellValue[];
  cancel: () => void;
}

export function createPaintStroke(): PaintStroke {
  let origin: { columnIndex: number; isSet: boolean } | null = null;
  const paintedStepIndices = new Set<number>();

  return {
    beginAt(columnIndex, cells) {
      origin = { columnIndex, isSet: cells[columnIndex]?.isSet ?? false };
      paintedStepIndices.clear();
    },

    extendTo(columnIndex, cells) {
      if (origin === null) return [];
      const { isSet } = origin;
      const firstColumnIndex = Math.max(0, Math.min(origin.columnIndex, columnIndex));
      const lastColumnIndex = Math.max(origin.columnIndex, columnIndex);
      const reachedCells = cells
        .slice(firstColumnIndex, lastColumnIndex + 1)
        .filter((cell) => cell.isSet === isSet && !paintedStepIndices.has(cell.stepIndex));
      for (const { stepIndex } of reachedCells) paintedStepIndices.add(stepIndex);
      return reachedCells;
    },

    cancel() {
      origin = null;
    },
  };
}
