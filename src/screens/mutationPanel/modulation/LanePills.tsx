import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Box } from '@/src/components/Box';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Pill } from '@/src/components/Pill';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { addCcLane, canAddCcLane } from '@/src/project/ccLanes';
import { RANGES } from '@/src/project/limits';
import type { Track } from '@/src/project/trackSchema';
import { LIMIT_MESSAGES } from '@/src/screens/shared/limitMessages';
import { createCcPicker } from '@/src/screens/shared/midiPickers';
import { useProjectStore } from '@/src/stores/projectHooks';

import type { Lane, LaneId } from './lanes';
import { findLaneSettings } from './laneSettings';

function AddCcPill({ track, onAdd }: { track: Track; onAdd: (cc: number) => void }) {
  const dialogs = useDialogs();
  const editTrack = useProjectStore((state) => state.editTrack);

  async function pickCc() {
    const takenCcs = track.mutation.ccLanes.map((lane) => lane.cc);
    const cc = await dialogs.pickOption(createCcPicker(null, RANGES.laneCc, takenCcs));
    if (cc === null) return;
    editTrack(track.id, (draft) => addCcLane(draft, cc));
    onAdd(cc);
  }

  return (
    <Pill
      aria-label="Add CC"
      label="CC"
      icon="add"
      disabledReason={canAddCcLane(track) ? undefined : LIMIT_MESSAGES.ccLanes}
      onPress={() => void pickCc()}
    />
  );
}

interface LanePillsProps {
  track: Track;
  lanes: readonly Lane[];
  selectedLaneId: LaneId;
  onSelect: (laneId: LaneId) => void;
}

/** A scrolling row that keeps the selected lane centered. Enabled lanes have a check mark. */
export function LanePills({ track, lanes, selectedLaneId, onSelect }: LanePillsProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useLayoutSize();
  const [centerXs, setCenterXs] = useState<Partial<Record<LaneId, number>>>({});
  const selectedCenterX = centerXs[selectedLaneId];

  useEffect(() => {
    if (selectedCenterX === undefined || width === 0) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenterX - width / 2) });
  }, [selectedCenterX, width]);

  function recordCenter(laneId: LaneId, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setCenterXs((previous) => ({ ...previous, [laneId]: layout.x + layout.width / 2 }));
  }

  return (
    <Box flexDirection="row" alignItems="center">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.pills}
        onLayout={handleLayout}
      >
        {lanes.map(({ id, label }) => {
          const isEnabled = findLaneSettings(track, id)?.enabled ?? false;
          return (
            <Pill
              key={id}
              role="radio"
              aria-label={`${label}, ${isEnabled ? 'on' : 'off'}`}
              aria-checked={id === selectedLaneId}
              label={label}
              icon={isEnabled ? 'check' : undefined}
              emphasis="tinted"
              isSelected={id === selectedLaneId}
              onPress={() => onSelect(id)}
              onLayout={(event) => recordCenter(id, event)}
            />
          );
        })}
      </ScrollView>
      <Box width={1} height={36} marginRight="xs" backgroundColor="separator" />
      <AddCcPill track={track} onAdd={onSelect} />
    </Box>
  );
}

const styles = StyleSheet.create({
  // The row runs under the panel's left margin, so that pills scroll to its edge.
  scrollView: { flex: 1, marginLeft: -16 },
  pills: { gap: 4, paddingLeft: 16, paddingRight: 4 },
});
