import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Box } from '@/src/components/Box';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { listBeatPositions } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import type { TrackLocation } from '@/src/project/lookup';
import type { Step } from '@/src/project/trackSchema';
import { useMutationStore, useProjectStores, useShownSteps } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';
import { getTrackColor } from '@/src/theme/trackColors';

import { StatusLine } from '../StatusLine';

import type { StepValue } from './chartGeometry';
import { LaneBar } from './LaneBar';
import type { Lane } from './lanes';
import { getLaneStatus } from './laneStatus';
import { useDrawingGesture } from './useDrawingGesture';

const MIN_CAPTIONED_STEP_WIDTH = 18;

interface LaneChartProps {
  location: TrackLocation;
  lane: Lane;
  isInScrollingPanel: boolean;
  /** A control beside the bars. */
  accessory?: ReactNode;
}

function formatReadout(lane: Lane, steps: readonly Step[], stepIndex: number): string {
  const step = getElement(steps, stepIndex);
  const valueText = lane.isEditable(step) ? lane.formatValue(step) : 'nothing to draw here';
  return `Step ${stepIndex + 1} · ${valueText}`;
}

/** Shows one lane per step and draws it by touch. Its status line reads out the touched value. */
export function LaneChart({ location, lane, isInScrollingPanel, accessory }: LaneChartProps) {
  const { pattern, track, trackIndex } = location;
  const { haptics } = useControlEnvironment();
  const { stepEditor } = useProjectStores();
  const steps = useShownSteps(track);
  const baselineSteps = useMutationStore((state) => state.baselines[track.id]) ?? track.steps;
  const [size, handleLayout] = useLayoutSize();

  function writeValues(values: StepValue[]) {
    const changes = values.filter(({ stepIndex, value }) => {
      const step = getElement(steps, stepIndex);
      return lane.isEditable(step) && lane.getValue(step) !== value;
    });
    if (changes.length === 0) return;
    haptics.playSelection();
    stepEditor.editSteps(track.id, (draftSteps) => {
      for (const { stepIndex, value } of changes) {
        lane.setValue(getElement(draftSteps, stepIndex), value);
      }
    });
  }

  const { gesture, touchedStepIndex } = useDrawingGesture({
    geometry: { ...size, stepCount: track.length, range: lane.range },
    isInScrollingPanel,
    onDraw: writeValues,
  });
  const status = getLaneStatus(track, pattern, lane.id);
  const hasCaptions = lane.hasCaptions && size.width / track.length >= MIN_CAPTIONED_STEP_WIDTH;

  return (
    <>
      {touchedStepIndex === null ? (
        <StatusLine color={status.isWarning ? 'warning' : undefined}>{status.message}</StatusLine>
      ) : (
        <StatusLine color="text">{formatReadout(lane, steps, touchedStepIndex)}</StatusLine>
      )}
      <Box flexGrow={1} minHeight={TOUCH_TARGET} flexDirection="row" gap="s">
        <GestureDetector gesture={gesture} touchAction={isInScrollingPanel ? 'pan-y' : 'none'}>
          <View testID="lane-chart" style={styles.bars} onLayout={handleLayout}>
            {listBeatPositions(pattern, track.length).map(({ beatIndex }, stepIndex) => (
              <LaneBar
                key={stepIndex}
                lane={lane}
                step={getElement(steps, stepIndex)}
                baselineStep={getElement(baselineSteps, stepIndex)}
                stepIndex={stepIndex}
                beatIndex={beatIndex}
                trackColor={getTrackColor(trackIndex)}
                hasCaption={hasCaptions}
                onChange={(value) => writeValues([{ stepIndex, value }])}
              />
            ))}
          </View>
        </GestureDetector>
        {accessory}
      </Box>
    </>
  );
}

const styles = StyleSheet.create({ bars: { flex: 1, flexDirection: 'row', gap: 2 } });
