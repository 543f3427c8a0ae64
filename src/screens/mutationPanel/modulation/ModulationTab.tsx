import { getElement } from '@/src/project/getElement';
import type { TrackLocation } from '@/src/project/lookup';

import { CcButton } from './CcButton';
import { DepthRow } from './DepthRow';
import { LaneChart } from './LaneChart';
import { LanePills } from './LanePills';
import { listLanes, type LaneId } from './lanes';

interface ModulationTabProps {
  location: TrackLocation;
  /** A track without this lane shows its first one. */
  laneId: LaneId;
  onLaneChange: (laneId: LaneId) => void;
  isInScrollingPanel: boolean;
}

export function ModulationTab(props: ModulationTabProps) {
  const { location, laneId, onLaneChange, isInScrollingPanel } = props;
  const { track } = location;
  const lanes = listLanes(track);
  const lane = lanes.find(({ id }) => id === laneId) ?? getElement(lanes, 0);
  return (
    <>
      <LanePills track={track} lanes={lanes} selectedLaneId={lane.id} onSelect={onLaneChange} />
      <LaneChart
        location={location}
        lane={lane}
        isInScrollingPanel={isInScrollingPanel}
        accessory={typeof lane.id === 'number' && <CcButton track={track} cc={lane.id} />}
      />
      <DepthRow track={track} lane={lane} />
    </>
  );
}
