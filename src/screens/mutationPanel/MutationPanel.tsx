import { useState } from 'react';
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

import { MutateModulationButton, MutateTrackButton } from '../shared/MutateButtons';

import { AutoOptionsButton, KeepVariationButton } from './auto/AutoButtons';
import { AutoTab } from './auto/AutoTab';
import { BaselineButtons } from './BaselineButtons';
import type { LaneId } from './modulation/lanes';
import { ModulationTab } from './modulation/ModulationTab';
import { PanelHeader } from './PanelHeader';
import { TriggersTab } from './TriggersTab';

/** Fits every tab at the default text size. With less room, everything above the buttons scrolls. */
const PANEL_HEIGHT = 296;

/** Below this width, "Mutate modulation" fits only without its icon. */
const MIN_WIDTH_FOR_ICON = 375;

/** Shared by all tabs, so that the primary button has one position. */
const SECONDARY_BUTTONS_WIDTH = 142;

type Tab = 'triggers' | 'modulation' | 'auto';

const TAB_OPTIONS: Option<Tab>[] = [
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
  const [tab, setTab] = useState<Tab>('triggers');
  const [laneId, setLaneId] = useState<LaneId>('velocity');
  const [size, handleLayout] = useLayoutSize();
  const surfaceStyle = useSurfaceStyle(placement);
  if (location === undefined) return null;

  const { pattern, track } = location;
  const isSide = placement === 'side';
  const icon = size.width >= MIN_WIDTH_FOR_ICON ? 'mutate' : undefined;
  return (
    <Animated.View testID="mutation-panel" style={surfaceStyle} onLayout={handleLayout}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.body]}>
        <PanelHeader
          location={location}
          isPinMode={isPinMode}
          onPinModeChange={onPinModeChange}
          onClose={isSide ? onClose : undefined}
        />
        <PillGroup label="Mutation" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        {tab === 'triggers' && <TriggersTab track={track} />}
        {tab === 'modulation' && (
          <ModulationTab
            location={location}
            laneId={laneId}
            onLaneChange={setLaneId}
            isInScrollingPanel={isSide && size.height < PANEL_HEIGHT}
          />
        )}
        {tab === 'auto' && <AutoTab location={location} />}
      </ScrollView>
      <Box
        flexDirection="row"
        gap="s"
        paddingTop={isSide ? 'xs' : 'none'}
        paddingBottom="s"
        style={styles.column}
      >
        <Box minWidth={SECONDARY_BUTTONS_WIDTH} flexDirection="row" gap="s">
          {tab === 'auto' ? <AutoOptionsButton track={track} /> : <BaselineButtons track={track} />}
        </Box>
        {tab === 'triggers' && <MutateTrackButton track={track} icon={icon} />}
        {tab === 'modulation' && (
          <MutateModulationButton track={track} meter={pattern} icon={icon} />
        )}
        {tab === 'auto' && <KeepVariationButton track={track} />}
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
