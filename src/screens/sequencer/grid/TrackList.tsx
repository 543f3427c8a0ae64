import { useCallback, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { useIsShortWindow } from '@/src/hooks/useRootSize';
import { getPattern } from '@/src/project/lookup';
import { useProjectStore } from '@/src/stores/projectHooks';

import { AddTrackButton } from './AddTrackButton';
import { FirstUseHint } from './FirstUseHint';
import { useGrid } from './gridContext';
import { TrackRow } from './TrackRow';
import { useScrollToSelection } from './useScrollToSelection';

interface TrackListProps {
  slot: number;
  selectedTrackId: string | null;
}

/** Scale tracks start collapsed only in the comfort layout, whose captions name the pitches. */
function useExpandedTracks() {
  const { isComfort } = useGrid().metrics;
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const setExpanded = useCallback((trackId: string, isExpanded: boolean) => {
    setChoices((previous) => ({ ...previous, [trackId]: isExpanded }));
  }, []);
  return { isExpanded: (trackId: string) => choices[trackId] ?? !isComfort, setExpanded };
}

export function TrackList({ slot, selectedTrackId }: TrackListProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsShortWindow() ? insets.bottom : 0;
  const trackIds = useProjectStore(
    useShallow(({ project }) => getPattern(project, slot).tracks.map(({ id }) => id)),
  );
  const { isExpanded, setExpanded } = useExpandedTracks();
  const scrollViewRef = useRef<ScrollView>(null);
  const { handleViewportLayout, handleRowLayout, handleScroll } = useScrollToSelection(
    scrollViewRef,
    trackIds,
    selectedTrackId,
  );

  function scrollToNewTrack() {
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd({ animated: false }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      scrollEventThrottle={16}
      onLayout={handleViewportLayout}
      onScroll={handleScroll}
    >
      {/* Index keys let a pattern switch update the rows, which is faster than mounting them. */}
      {trackIds.map((trackId, trackIndex) => (
        <View key={trackIndex} onLayout={(event) => handleRowLayout(trackIndex, event)}>
          <TrackRow
            slot={slot}
            trackIndex={trackIndex}
            isSelected={trackId === selectedTrackId}
            isExpanded={isExpanded(trackId)}
            onExpandedChange={setExpanded}
          />
        </View>
      ))}
      <AddTrackButton slot={slot} trackCount={trackIds.length} onAdded={scrollToNewTrack} />
      {selectedTrackId === null && <FirstUseHint slot={slot} />}
    </ScrollView>
  );
}
