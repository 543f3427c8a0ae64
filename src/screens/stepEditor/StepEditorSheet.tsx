import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Box } from '@/src/components/Box';
import { useIsShortWindow, useIsWideWindow, useRootSize } from '@/src/hooks/useRootSize';
import { findTrackLocation, type TrackLocation } from '@/src/project/lookup';
import { formatNote, formatScaleNote } from '@/src/project/noteNames';
import type { Mapping } from '@/src/project/projectSchema';
import { getStepDegree } from '@/src/project/scales';
import { getDrumNote } from '@/src/project/trackNote';
import type { Step, Track } from '@/src/project/trackSchema';
import { PlayButton } from '@/src/screens/shared/PlayButton';
import { useProjectStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { CcLockList } from './CcLockList';
import { ConditionField } from './ConditionField';
import { LockButtons } from './LockButtons';
import { Sheet } from './Sheet';
import { StepNavigation } from './StepNavigation';
import { StepPosition } from './StepPosition';
import { TriggerFields } from './TriggerFields';
import { useEditableStep } from './useEditableStep';

const ONE_COLUMN_WIDTH = 480;
const TWO_COLUMN_WIDTH = 780;
/** The sheet's height without its scale degree row and CC lock rows. */
const BASE_HEIGHT = 510;

interface StepEditorSheetProps {
  trackId: string;
  initialStepIndex: number;
  onClose: () => void;
}

interface TrackSheetProps extends Omit<StepEditorSheetProps, 'trackId'> {
  location: TrackLocation;
}

/** Fits the step with the most rows, so that the sheet stands still from one step to the next. */
function getSheetHeight(track: Track): number {
  const ccRowCount = Math.max(1, ...track.steps.map((step) => step.ccLocks.length));
  const degreeRowCount = track.noteMode === 'scale' ? 1 : 0;
  return BASE_HEIGHT + (ccRowCount + degreeRowCount) * TOUCH_TARGET;
}

function formatStepNote(track: Track, step: Step, mapping: Mapping | null): string {
  return track.noteMode === 'scale'
    ? formatScaleNote(track, getStepDegree(step))
    : formatNote(getDrumNote(track, mapping));
}

function TrackSheet({ location, initialStepIndex, onClose }: TrackSheetProps) {
  const { track } = location;
  const [selectedStepIndex, setSelectedStepIndex] = useState(initialStepIndex);
  const stepIndex = Math.min(selectedStepIndex, track.length - 1);
  const editableStep = useEditableStep(track, stepIndex);
  const mapping = useProjectStore((state) => state.project.activeMapping);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const isWideWindow = useIsWideWindow();
  const isShortWindow = useIsShortWindow();
  const hasTwoColumns = isShortWindow && isWideWindow;
  const sheetHeight = getSheetHeight(track);
  const hasRoomForPosition = useRootSize().height >= sheetHeight;
  const columnFlex = hasTwoColumns ? 1 : undefined;

  function scrollToNewLock() {
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  return (
    <Sheet
      label="Step editor"
      maxWidth={hasTwoColumns ? TWO_COLUMN_WIDTH : ONE_COLUMN_WIDTH}
      maxHeight={sheetHeight}
      onClose={onClose}
      title={`Step ${stepIndex + 1}`}
      subtitle={`${track.name} · ${formatStepNote(track, editableStep.step, mapping)}`}
      leading={
        <StepNavigation
          stepIndex={stepIndex}
          stepCount={track.length}
          onChange={setSelectedStepIndex}
        />
      }
      trailing={<PlayButton />}
      footer={<LockButtons track={track} {...editableStep} onLockAdded={scrollToNewLock} />}
    >
      {hasRoomForPosition && <StepPosition location={location} stepIndex={stepIndex} />}
      <BottomSheetScrollView ref={scrollViewRef}>
        <Box flexDirection={hasTwoColumns ? 'row' : 'column'} columnGap="xl" paddingHorizontal="l">
          <Box flex={columnFlex}>
            <TriggerFields track={track} {...editableStep} />
          </Box>
          <Box flex={columnFlex}>
            <ConditionField {...editableStep} />
            <CcLockList {...editableStep} />
          </Box>
        </Box>
      </BottomSheetScrollView>
    </Sheet>
  );
}

/** Opens on mount and covers its parent, so it belongs last in a screen's root view. */
export function StepEditorSheet({ trackId, ...props }: StepEditorSheetProps) {
  const location = useProjectStore(
    useShallow((state) => findTrackLocation(state.project, trackId)),
  );
  if (location === undefined) return null;
  return <TrackSheet location={location} {...props} />;
}
