import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Box } from '@/src/components/Box';
import { Separator } from '@/src/components/list/Separator';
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

interface MutationPanelProps {
  trackId: string;
  /** Whether grid taps toggle pins. */
  isPinMode: boolean;
  onPinModeChange: (isPinMode: boolean) => void;
  onClose: () => void;
  /** `bottom` has a fixed height. `side` fills its parent and has a close button. */
  placement: 'bottom' | 'side';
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
  if (location === undefined) return null;

  const isSide = placement === 'side';
  const isScrolling = isSide && height > 0 && height < PANEL_HEIGHT;
  return (
    <Animated.View style={surfaceStyle} onLayout={handleLayout}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.body]}>
        <PanelHeader
          location={location}
          isPinMode={isPinMode}
          onPinModeChange={onPinModeChange}
          onClose={isSide ? onClose : undefined}
        />
        <PillGroup label="Mutation" options={TAB_OPTIONS} value={tab} onChange={setTab} />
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
      </ScrollView>
      {isScrolling && <Separator />}
      <Box
        paddingTop={isScrolling ? 'xs' : 'none'}
        paddingBottom={isScrolling ? 'xs' : 's'}
        style={styles.column}
      >
        <PanelButtons location={location} tab={tab} isNarrow={isSide} />
      </Box>
    </Animated.View>
  );
}

function useSurfaceStyle(placement: MutationPanelProps['placement']) {
  const { colors, shadows, borderRadii } = useAppTheme();
  const isBottom = placement === 'bottom';
  const entrance = useEntranceStyle(isBottom ? { initialOffsetY: 48 } : { initialScale: 0.96 });
  const radius = borderRadii.menu;
  const shape = isBottom
    ? { height: PANEL_HEIGHT, borderTopLeftRadius: radius, borderTopRightRadius: radius }
    : { flex: 1, borderRadius: radius };
  return [shape, { backgroundColor: colors.card, boxShadow: shadows.control }, entrance];
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 16,
  },
  body: { flexGrow: 1, paddingTop: 4 },
});
