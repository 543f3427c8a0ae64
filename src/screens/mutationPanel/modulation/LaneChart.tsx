import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Box } from '@/src/components/Box';
import { Text } from '@/src/components/Text';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { listBeatPositions } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import type { TrackLocation } from '@/src/project/lookup';
import { useMutationStore, useProjectStores, useShownSteps } from '@/src/stores/projectHooks';
import { getTrackColor } from '@/src/theme/trackColors';

import type { StepValue } from './chartGeometry';
import { LaneBar } from './LaneBar';
import { findBarValue, type Lane } from './lanes';
import { useDrawingGesture } from './useDrawingGesture';
import { ValueReadout } from './ValueReadout';

const MIN_CAPTIONED_STEP_WIDTH = 18;

interface LaneChartProps {
  location: TrackLocation;
  lane: Lane;
  isInScrollingPanel: boolean;
}

function DrawingHint() {
  return (
    <View style={styles.hint}>
      <Box paddingHorizontal="m" paddingVertical="xs" borderRadius="round" backgroundColor="card">
        <Text variant="footnote" numberOfLines={1}>
          Drag to draw values
        </Text>
      </Box>
    </View>
  );
}

/** Shows one lane per step, and draws it by drag and tap. */
export function LaneChart({ location, lane, isInScrollingPanel }: LaneChartProps) {
  const { pattern, track, trackIndex } = location;
  const { haptics } = useControlEnvironment();
  const { stepEditor } = useProjectStores();
  const steps = useShownSteps(track);
  const storedBaseline = useMutationStore((state) => state.baselines[track.id]) ?? track.steps;
  // As in the grid, a generation is compared with the stored steps that it derives from.
  const baselineSteps = steps === track.steps ? storedBaseline : track.steps;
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
  const hasCaptions = lane.hasCaptions && size.width / track.length >= MIN_CAPTIONED_STEP_WIDTH;
  const isEmptyCcLane =
    typeof lane.id === 'number' &&
    steps.slice(0, track.length).every((step) => findBarValue(lane, step) === undefined);

  return (
    <Box flex={1}>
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
      {isEmptyCcLane && <DrawingHint />}
      {touchedStepIndex !== null && (
        <ValueReadout
          lane={lane}
          step={getElement(steps, touchedStepIndex)}
          stepIndex={touchedStepIndex}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, flexDirection: 'row', gap: 2 },
  hint: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
