import { useState } from 'react';

import { Box } from '@/src/components/Box';
import { listRangeValues } from '@/src/project/limits';
import { formatScaleNote } from '@/src/project/noteNames';
import { SCALE_INTERVALS } from '@/src/project/scales';

import { getTopDegree } from './cellContent';
import { CellRow, type TrackContent } from './CellRow';
import { useGrid } from './gridContext';
import { GridText } from './GridText';

const MIN_LABEL_WIDTH = 36;

/** One row per scale degree, highest first. */
export function PitchRows(content: TrackContent) {
  const { track, steps } = content;
  const { metrics } = useGrid();
  const neededTopDegree = getTopDegree(track, steps);
  // Rows are only added while expanded, so that lowering the top note moves no row under a finger.
  const [topDegree, setTopDegree] = useState(neededTopDegree);
  if (neededTopDegree > topDegree) setTopDegree(neededTopDegree);

  const labelWidth = Math.max(metrics.headerWidth, MIN_LABEL_WIDTH);
  const degrees = listRangeValues({ min: 1, max: topDegree }).reverse();
  return (
    <Box paddingBottom="xs">
      {degrees.map((degree) => {
        const isRoot = (degree - 1) % SCALE_INTERVALS[track.scaleType].length === 0;
        return (
          <Box key={degree} flexDirection="row" alignItems="center">
            <Box width={labelWidth} paddingRight="s" aria-hidden>
              <GridText variant={isRoot ? 'captionStrong' : 'caption'} textAlign="right">
                {formatScaleNote(track, degree)}
              </GridText>
            </Box>
            <CellRow
              {...content}
              degree={degree}
              width={metrics.headerWidth + metrics.cellsWidth - labelWidth}
              cellHeight={metrics.pitchCellHeight}
              rowGap={metrics.cellGap}
            />
          </Box>
        );
      })}
    </Box>
  );
}
