import { Fragment, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Box } from '@/src/components/Box';
import type { Option } from '@/src/components/option';
import { PillGroup } from '@/src/components/PillGroup';
import { useEntranceStyle } from '@/src/hooks/useEntranceStyle';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { findTrackLocation } from '@/src/project/lookup';
import { useProjectStore } from '@/src/stores/projectHooks';
import { MAX_CONTENT_WIDTH, useAppTheme } from '@/src/theme/theme';

import { AutoTab } from './auto/AutoTab';
import type { LaneId } from './modulation/lanes';
import { ModulationTab } from './modulation/ModulationTab';
import { PanelButtons, type PanelTab } from './PanelButtons';
import { PanelHeader } from './PanelHeader';
import { TriggersTab } from './TriggersTab';

/** Fits every tab at the default text size. With less room, everything above the buttons scrolls. */
const PANEL_HEIGHT = 296;

const TAB_OPTIONS: Option<PanelTab>[] = [
  { value: 'triggers', label: 'Triggers' },
  { value: 'modulation', label: 'Modulation' },
  { value: 'auto', label: 'Auto' },
];

/** `bottom` has a fixed height. `side`, and `cover` in place of the grid, fill their parent. */
export type PanelPlacement = 'bottom' | 'side' | 'cover';

interface MutationPanelProps {
  trackId: string;
  /** Whether grid taps toggle pins. */
  isPinMode: boolean;
  onPinModeChange: (isPinMode: boolean) => void;
  onClose: () => void;
  placement: PanelPlacement;
}

export function MutationPanel(props: MutationPanelProps) {
  const { trackId, isPinMode, onPinModeChange, onClose, placement } = props;
  const location = useProjectStore(
    useShallow((state) => findTrackLocation(state.project, trackId)),
  );
  const [tab, setTab] = useState<PanelTab>('triggers');
  const [laneId, setLaneId] = useState<LaneId>('velocity');
  const [{ height }, handleLayout] = useLayoutSize();
  const surfaceStyle = useSurfaceStyle(placement);
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => scrollViewRef.current?.flashScrollIndicators(), [tab, height]);
  if (location === undefined) return null;

  const isBottom = placement === 'bottom';
  const isScrolling = !isBottom && height > 0 && height < PANEL_HEIGHT;
  return (
    <Animated.View style={surfaceStyle} onLayout={handleLayout}>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.column, styles.body, !isScrolling && styles.topPadding]}
      >
        <PanelHeader
          location={location}
          isPinMode={isPinMode}
          onPinModeChange={onPinModeChange}
          onClose={isBottom ? undefined : onClose}
        />
        <PillGroup label="Mutation" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        {/* The key ends a drag when a pattern switch replaces the track under the finger. */}
        <Fragment key={trackId}>
          {tab === 'triggers' && <TriggersTab track={location.track} />}
          {tab === 'modulation' && (
            <ModulationTab
              location={location}
              laneId={laneId}
              onLaneChange={setLaneId}
              isInScrollingPanel={isScrolling}
            />
          )}
          {tab === 'auto' && <AutoTab location={location} />}
        </Fragment>
      </ScrollView>
      <Box paddingBottom={isScrolling ? 'xs' : 's'} style={styles.column}>
        <PanelButtons location={location} tab={tab} isNarrow={!isBottom} />
      </Box>
    </Animated.View>
  );
}

function useSurfaceStyle(placement: PanelPlacement) {
  const { colors, shadows, borderRadii } = useAppTheme();
  const isBottom = placement === 'bottom';
  const entrance = useEntranceStyle(isBottom ? { initialOffsetY: 48 } : { initialScale: 0.96 });
  const radius = borderRadii.menu;
  const size = isBottom ? { height: PANEL_HEIGHT } : { flex: 1 };
  const corners =
    placement === 'side'
      ? { borderRadius: radius }
      : { borderTopLeftRadius: radius, borderTopRightRadius: radius };
  const boxShadow = `0 0 0 0.5px ${colors.separator}, ${shadows.control}`;
  return [size, corners, { backgroundColor: colors.card, boxShadow }, entrance];
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 16,
  },
  body: { flexGrow: 1 },
  topPadding: { paddingTop: 4 },
});
