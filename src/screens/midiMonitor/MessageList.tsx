import { FlatList, PixelRatio } from 'react-native';

import { useScreenScrollProps } from '@/src/components/Screen';
import { MAX_FONT_SCALE } from '@/src/components/Text';
import { useRootSize } from '@/src/hooks/useRootSize';
import { clampToRange } from '@/src/project/limits';
import type { MessageDirection } from '@/src/services/midi';
import { useMonitorStore } from '@/src/stores/appHooks';

import { MessageRow } from './MessageRow';

const UNSCALED_ROW_HEIGHT = 52;

/** In viewport heights. It is small because a dense pattern replaces every row at each poll. */
const RENDER_WINDOW_SIZE = 4;

export function MessageList({ direction }: { direction: MessageDirection }) {
  const messages = useMonitorStore((state) => state[direction].messages);
  const scrollProps = useScreenScrollProps();
  const rootHeight = useRootSize().height;
  const fontScale = clampToRange(PixelRatio.getFontScale(), { min: 1, max: MAX_FONT_SCALE });
  const rowHeight = Math.round(UNSCALED_ROW_HEIGHT * fontScale);
  const viewportRowCount = Math.ceil(rootHeight / rowHeight);
  return (
    <FlatList
      {...scrollProps}
      data={messages}
      keyExtractor={({ sequenceNumber }) => String(sequenceNumber)}
      renderItem={({ item }) => <MessageRow message={item} height={rowHeight} />}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={viewportRowCount}
      maxToRenderPerBatch={viewportRowCount}
      windowSize={RENDER_WINDOW_SIZE}
    />
  );
}
