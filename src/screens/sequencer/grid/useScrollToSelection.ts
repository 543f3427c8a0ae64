import { useEffect, useRef, useState, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';

/** Scrolls by the least distance that shows the selected row, or the top of a taller one. */
export function useScrollToSelection(
  scrollViewRef: RefObject<ScrollView | null>,
  trackIds: readonly string[],
  selectedTrackId: string | null,
) {
  const isMotionReduced = useReducedMotion();
  const [{ height: viewportHeight }, handleViewportLayout] = useLayoutSize();
  const [rowHeights, setRowHeights] = useState<Record<string, number>>({});
  const scrollOffset = useRef(0);

  useEffect(() => {
    if (selectedTrackId === null) return;
    const rowHeight = rowHeights[selectedTrackId];
    if (rowHeight === undefined) return;
    const rowTop = trackIds
      .slice(0, trackIds.indexOf(selectedTrackId))
      .reduce((sum, trackId) => sum + (rowHeights[trackId] ?? 0), 0);
    const minOffset = rowTop + rowHeight - viewportHeight;
    const y = Math.min(rowTop, Math.max(minOffset, scrollOffset.current));
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [scrollViewRef, trackIds, selectedTrackId, rowHeights, viewportHeight, isMotionReduced]);

  function handleRowLayout(trackId: string, { nativeEvent }: LayoutChangeEvent) {
    setRowHeights((heights) => ({ ...heights, [trackId]: nativeEvent.layout.height }));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return { handleViewportLayout, handleRowLayout, handleScroll };
}
