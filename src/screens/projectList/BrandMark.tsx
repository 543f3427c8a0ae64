import { View } from 'react-native';

import { useAppTheme } from '@/src/theme/theme';
import { getTrackColor } from '@/src/theme/trackColors';

/** The track color of each cell of the 3 × 3 mark; `null` is an empty step. */
const CELL_TRACK_INDICES = [0, null, 1, null, 2, null, 3, 4, null];
const CENTER_CELL_INDEX = 4;
const CELL_SIZE = 7;
const CELL_GAP = 2;

export function BrandMark() {
  const { colors } = useAppTheme();
  return (
    <View
      style={{
        width: 3 * CELL_SIZE + 2 * CELL_GAP,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: CELL_GAP,
      }}
    >
      {CELL_TRACK_INDICES.map((trackIndex, cellIndex) => (
        <View
          key={cellIndex}
          style={{
            width: CELL_SIZE,
            height: CELL_SIZE,
            borderRadius: 2,
            backgroundColor: trackIndex === null ? colors.evenBeatCell : getTrackColor(trackIndex),
            transform: [{ rotate: cellIndex === CENTER_CELL_INDEX ? '45deg' : '0deg' }],
          }}
        />
      ))}
    </View>
  );
}
