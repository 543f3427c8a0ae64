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
  const [rowHeights, setRowHeights] = useState<Record<number, number>>({});
  const scrollOffset = useRef(0);

  const heights = trackIds.map((_, trackIndex) => rowHeights[trackIndex] ?? 0);
  const selectedIndex = trackIds.findIndex((trackId) => trackId === selectedTrackId);
  const rowHeight = heights[selectedIndex] ?? 0;
  const rowTop = heights.slice(0, selectedIndex).reduce((sum, height) => sum + height, 0);

  useEffect(() => {
    // `rowHeight` is 0 without a selection and before the row's first layout.
    if (rowHeight === 0) return;
    const minOffset = rowTop + rowHeight - viewportHeight;
    const y = Math.min(rowTop, Math.max(minOffset, scrollOffset.current));
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [scrollViewRef, rowTop, rowHeight, viewportHeight, isMotionReduced]);

  function handleRowLayout(trackIndex: number, { nativeEvent }: LayoutChangeEvent) {
    setRowHeights((previous) => ({ ...previous, [trackIndex]: nativeEvent.layout.height }));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return { handleViewportLayout, handleRowLayout, handleScroll };
}
