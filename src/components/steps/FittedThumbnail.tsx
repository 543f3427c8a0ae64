import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { createPatternPreview } from '@/src/project/patternPreview';
import type { Pattern } from '@/src/project/projectSchema';

import { Box } from '../Box';

import { PatternThumbnail } from './PatternThumbnail';

interface FittedThumbnailProps {
  pattern: Pattern;
  height: number;
  rowCount?: number;
  columnCount?: number;
}

/** A `PatternThumbnail` that takes the width of its parent. */
export function FittedThumbnail({ pattern, height, rowCount, columnCount }: FittedThumbnailProps) {
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <Box height={height} onLayout={handleLayout}>
      {width > 0 && (
        <PatternThumbnail
          rows={createPatternPreview(pattern, columnCount)}
          rowCount={rowCount}
          columnCount={columnCount}
          width={width}
          height={height}
        />
      )}
    </Box>
  );
}
