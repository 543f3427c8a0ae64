import { Box } from '@/src/components/Box';
import { getElement } from '@/src/project/getElement';
import type { TrackLocation } from '@/src/project/lookup';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { StatusLine } from '../StatusLine';

import { CcButton } from './CcButton';
import { DepthRow } from './DepthRow';
import { LaneChart } from './LaneChart';
import { LanePills } from './LanePills';
import { listLanes, type LaneId } from './lanes';
import { findLaneWarning } from './laneWarning';

interface ModulationTabProps {
  location: TrackLocation;
  /** A track without this lane shows its first one. */
  laneId: LaneId;
  onLaneChange: (laneId: LaneId) => void;
  isInScrollingPanel: boolean;
}

export function ModulationTab(props: ModulationTabProps) {
  const { location, laneId, onLaneChange, isInScrollingPanel } = props;
  const { pattern, track } = location;
  const lanes = listLanes(track);
  const lane = lanes.find(({ id }) => id === laneId) ?? getElement(lanes, 0);
  const warning = findLaneWarning(track, pattern, lane.id);
  return (
    <>
      <LanePills track={track} lanes={lanes} selectedLaneId={lane.id} onSelect={onLaneChange} />
      <Box flexGrow={1} minHeight={TOUCH_TARGET} flexDirection="row" gap="s" paddingTop="xs">
        <LaneChart location={location} lane={lane} isInScrollingPanel={isInScrollingPanel} />
        {typeof lane.id === 'number' && <CcButton track={track} cc={lane.id} />}
      </Box>
      {warning !== undefined && <StatusLine isWarning>{warning}</StatusLine>}
      <DepthRow track={track} lane={lane} />
    </>
  );
}
