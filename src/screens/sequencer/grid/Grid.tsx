import { memo, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Box } from '@/src/components/Box';
import { listBeatPositions } from '@/src/project/beatPositions';
import { getPattern } from '@/src/project/lookup';
import { useProjectStore } from '@/src/stores/projectHooks';
import { useAppTheme } from '@/src/theme/theme';

import { GridContext, type GridState } from './gridContext';
import { getGridMetrics } from './gridMetrics';
import { PagePills } from './PagePills';
import { Ruler } from './Ruler';
import { TrackList } from './TrackList';

interface GridProps extends Pick<GridState, 'isPinMode' | 'onSelectTrack' | 'onEditStep'> {
  slot: number;
  width: number;
  isTablet: boolean;
  /** The mutation panel's track; `null` while the panel is closed. */
  selectedTrackId: string | null;
}

function usePatternStructure(slot: number) {
  return useProjectStore(
    useShallow(({ project }) => {
      const { stepCount, tsNum, tsDen, clockDivider } = getPattern(project, slot);
      return { stepCount, tsNum, tsDen, clockDivider };
    }),
  );
}

/** Shows one page of a pattern. Only the user turns the page, so it never turns under a finger. */
export const Grid = memo(function Grid(props: GridProps) {
  const { slot, width, isTablet, selectedTrackId, isPinMode, onSelectTrack, onEditStep } = props;
  const tokens = useAppTheme().grid;
  const isComfort = useProjectStore((state) => state.project.layout === 'comfort');
  const structure = usePatternStructure(slot);
  // A step, unlike a page index, stays in view when the layout or the orientation changes.
  const [visibleStepIndex, setVisibleStepIndex] = useState(0);
  const isPanelOpen = selectedTrackId !== null;

  const grid = useMemo((): GridState => {
    const { stepCount } = structure;
    const metrics = getGridMetrics({ width, stepCount, tokens, isComfort, isTablet });
    const { columnCount } = metrics;
    const pageIndex = Math.floor(Math.min(visibleStepIndex, stepCount - 1) / columnCount);
    const page = { firstStepIndex: pageIndex * columnCount, columnCount };
    const positions = listBeatPositions(structure, stepCount);
    return {
      metrics,
      page,
      stepCount,
      positions,
      isPanelOpen,
      isPinMode,
      onSelectTrack,
      onEditStep,
    };
  }, [
    structure,
    width,
    tokens,
    isComfort,
    isTablet,
    visibleStepIndex,
    isPanelOpen,
    isPinMode,
    onSelectTrack,
    onEditStep,
  ]);

  const { margin, headerWidth, pageCount } = grid.metrics;
  return (
    <GridContext value={grid}>
      <Box flex={1}>
        <Box flexDirection="row" alignItems="flex-end" style={{ paddingHorizontal: margin }}>
          <Box width={isComfort ? '100%' : headerWidth}>
            {pageCount > 1 && <PagePills onSelectPage={setVisibleStepIndex} />}
          </Box>
          {!isComfort && <Ruler />}
        </Box>
        <TrackList slot={slot} selectedTrackId={selectedTrackId} />
      </Box>
    </GridContext>
  );
});
