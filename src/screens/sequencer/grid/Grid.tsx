import { memo, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Box } from '@/src/components/Box';
import { listBeatPositions, type BeatPosition } from '@/src/project/beatPositions';
import { getPattern } from '@/src/project/lookup';
import { useProjectStore } from '@/src/stores/projectHooks';
import { useAppTheme } from '@/src/theme/theme';

import { GridContext, type GridState } from './gridContext';
import { getGridMetrics, type GridMetrics, type Page } from './gridMetrics';
import { PagePills } from './PagePills';
import { Ruler } from './Ruler';
import { TrackList } from './TrackList';

interface GridProps extends Pick<GridState, 'isPinMode' | 'onSelectTrack' | 'onEditStep'> {
  slot: number;
  width: number;
  isTablet: boolean;
  isDense: boolean;
  /** The mutation panel's track; `null` while the panel is closed. */
  selectedTrackId: string | null;
}

function useBeatPositions(slot: number, stepCount: number): BeatPosition[] {
  const meter = useProjectStore(
    useShallow(({ project }) => {
      const { tsNum, tsDen, clockDivider } = getPattern(project, slot);
      return { tsNum, tsDen, clockDivider };
    }),
  );
  return useMemo(() => listBeatPositions(meter, stepCount), [meter, stepCount]);
}

function useGridMetrics({ width, isTablet, isDense }: GridProps, stepCount: number): GridMetrics {
  const tokens = useAppTheme().grid;
  const isComfort = useProjectStore((state) => state.project.layout === 'comfort');
  return useMemo(
    () => getGridMetrics({ width, stepCount, tokens, isComfort, isTablet, isDense }),
    [width, stepCount, tokens, isComfort, isTablet, isDense],
  );
}

/** Returns the current page, and a function that turns to the page of a step. */
function usePage(stepCount: number, columnCount: number): [Page, (stepIndex: number) => void] {
  // A step, unlike a page index, stays in view when the layout or the orientation changes.
  const [visibleStepIndex, setVisibleStepIndex] = useState(0);
  const pageIndex = Math.floor(Math.min(visibleStepIndex, stepCount - 1) / columnCount);
  const page = useMemo(
    () => ({ firstStepIndex: pageIndex * columnCount, columnCount }),
    [pageIndex, columnCount],
  );
  return [page, setVisibleStepIndex];
}

/** Shows one page of a pattern. Playback does not turn the page, so it never turns under a finger. */
export const Grid = memo(function Grid(props: GridProps) {
  const { slot, selectedTrackId, isPinMode, onSelectTrack, onEditStep } = props;
  const stepCount = useProjectStore(({ project }) => getPattern(project, slot).stepCount);
  const positions = useBeatPositions(slot, stepCount);
  const metrics = useGridMetrics(props, stepCount);
  const [page, showStep] = usePage(stepCount, metrics.columnCount);
  const isPanelOpen = selectedTrackId !== null;
  const grid = useMemo<GridState>(
    () => ({
      metrics,
      page,
      stepCount,
      positions,
      isPanelOpen,
      isPinMode,
      onSelectTrack,
      onEditStep,
    }),
    [metrics, page, stepCount, positions, isPanelOpen, isPinMode, onSelectTrack, onEditStep],
  );

  const { isComfort, margin, headerWidth, pageCount } = metrics;
  return (
    <GridContext value={grid}>
      <Box flex={1}>
        <Box flexDirection="row" alignItems="flex-end" style={{ paddingHorizontal: margin }}>
          <Box width={isComfort ? '100%' : headerWidth}>
            {pageCount > 1 && <PagePills onSelectPage={showStep} />}
          </Box>
          {!isComfort && <Ruler />}
        </Box>
        <TrackList slot={slot} selectedTrackId={selectedTrackId} />
      </Box>
    </GridContext>
  );
});
