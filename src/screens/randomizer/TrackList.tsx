import { useMemo, useRef } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';

import { Box } from '@/src/components/Box';
import type { Pattern } from '@/src/project/projectSchema';

import { TRACK_ROW_HEIGHT, TrackRow } from './TrackRow';

interface TrackListProps {
  pattern: Pattern;
  selectedTrackId: string;
  onSelect: (trackId: string) => void;
}

/** A card that shrinks to the available height and then scrolls, starting at the selected track. */
export function TrackList({ pattern, selectedTrackId, onSelect }: TrackListProps) {
  const { tracks, stepCount, tsNum, tsDen, clockDivider } = pattern;
  const scrollViewRef = useRef<ScrollView>(null);
  // A stable meter lets an edit of one track re-render that row alone.
  const meter = useMemo(() => ({ tsNum, tsDen, clockDivider }), [tsNum, tsDen, clockDivider]);

  function centerSelectedTrack({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const trackIndex = tracks.findIndex(({ id }) => id === selectedTrackId);
    const y = Math.max(0, (trackIndex + 0.5) * TRACK_ROW_HEIGHT - layout.height / 2);
    scrollViewRef.current?.scrollTo({ y, animated: false });
    scrollViewRef.current?.flashScrollIndicators();
  }

  return (
    <Box flexShrink={1} borderRadius="card" backgroundColor="card" overflow="hidden">
      <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} onLayout={centerSelectedTrack}>
        {tracks.map((track, trackIndex) => (
          <TrackRow
            key={track.id}
            track={track}
            trackIndex={trackIndex}
            stepCount={stepCount}
            meter={meter}
            isSelected={track.id === selectedTrackId}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </Box>
  );
}
