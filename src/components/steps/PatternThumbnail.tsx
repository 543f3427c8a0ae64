import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  PREVIEW_COLUMN_COUNT,
  PREVIEW_ROW_COUNT,
  type PreviewRow,
} from '@/src/project/patternPreview';
import { useAppTheme } from '@/src/theme/theme';
import { getTrackColor } from '@/src/theme/trackColors';

interface PatternThumbnailProps {
  /** From `createPatternPreview`. Missing rows are drawn empty. */
  rows: readonly PreviewRow[];
  width: number;
  height: number;
  rowCount?: number;
  columnCount?: number;
}

function drawRoundedRectangle(x: number, y: number, width: number, height: number): string {
  const radius = Math.min(width, height) * 0.28;
  const drawCorner = (dx: number, dy: number) =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}`,
    `h${innerWidth}${drawCorner(1, 1)}v${innerHeight}${drawCorner(-1, 1)}`,
    `h${-innerWidth}${drawCorner(-1, -1)}v${-innerHeight}${drawCorner(1, -1)}z`,
  ].join('');
}

/** A miniature of a pattern. Each color is one path, which keeps long lists cheap. */
export function PatternThumbnail(props: PatternThumbnailProps) {
  const {
    rows,
    width,
    height,
    rowCount = PREVIEW_ROW_COUNT,
    columnCount = PREVIEW_COLUMN_COUNT,
  } = props;
  const { colors } = useAppTheme();
  const gap = Math.min(width / columnCount, height / rowCount) * 0.2;
  const columnPitch = (width + gap) / columnCount;
  const rowPitch = (height + gap) / rowCount;

  function drawCells(rowIndex: number, isHit: boolean): string {
    return Array.from({ length: columnCount }, (_, columnIndex) => columnIndex)
      .filter((columnIndex) => (rows[rowIndex]?.hits[columnIndex] === 'x') === isHit)
      .map((columnIndex) =>
        drawRoundedRectangle(
          columnIndex * columnPitch,
          rowIndex * rowPitch,
          columnPitch - gap,
          rowPitch - gap,
        ),
      )
      .join('');
  }

  const restCells = Array.from({ length: rowCount }, (_, rowIndex) => drawCells(rowIndex, false));
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path d={restCells.join('')} fill={colors.evenBeatCell} />
        {rows.slice(0, rowCount).map(({ trackIndex }, rowIndex) => (
          <Path key={trackIndex} d={drawCells(rowIndex, true)} fill={getTrackColor(trackIndex)} />
        ))}
      </Svg>
    </View>
  );
}
