import { memo } from 'react';

import { StepCell } from '@/src/components/steps/StepCell';
import { Touchable } from '@/src/components/Touchable';
import { getElement } from '@/src/project/getElement';

import { describeCellMarks, type CellContent } from './cellContent';
import { ComfortMarks, CompactMarks } from './CellMarks';
import { useGrid } from './gridContext';
import type { CellValue } from './paintStroke';

const LONG_PRESS_MS = 450;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Edit step' }];

/** The size that the cells of one row share. */
export interface CellFrame {
  columnWidth: number;
  cellHeight: number;
  rowGap: number;
}

interface GridCellProps extends CellContent, CellValue {
  frame: CellFrame;
  trackColor: string;
  onToggle: (cell: CellValue) => void;
  onEdit: (stepIndex: number) => void;
}

/** One step. The gaps around it are padding, so that every point of a row belongs to a cell. */
export const GridCell = memo(function GridCell(props: GridCellProps) {
  const { stepIndex, isSet, frame, trackColor, onToggle, onEdit, ...content } = props;
  const { metrics, positions } = useGrid();
  const Marks = metrics.isComfort ? ComfortMarks : CompactMarks;
  return (
    <Touchable
      aria-label={content.label}
      aria-valuetext={describeCellMarks(content)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onEdit(stepIndex)}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={() => onEdit(stepIndex)}
      onPress={() => onToggle({ stepIndex, isSet })}
      style={{
        width: frame.columnWidth,
        paddingHorizontal: metrics.cellGap / 2,
        paddingVertical: frame.rowGap / 2,
      }}
    >
      <StepCell
        step={content.step}
        trackColor={trackColor}
        beatIndex={getElement(positions, stepIndex).beatIndex}
        radius={metrics.cellRadius}
      >
        <Marks {...content} trackColor={trackColor} />
      </StepCell>
    </Touchable>
  );
});
