import {
  MAX_CC_LANE_COUNT,
  MAX_CC_LOCK_COUNT,
  MAX_MAPPING_SLOT_COUNT,
  MAX_PATTERN_COUNT,
  MAX_SONG_ENTRY_COUNT,
  MAX_TRACK_COUNT,
} from '@/src/project/limits';

/** The `disabledReason` of a control that has reached a limit. */
export const LIMIT_MESSAGES = {
  tracks: `A pattern holds up to ${MAX_TRACK_COUNT} tracks.`,
  patterns: `A project holds up to ${MAX_PATTERN_COUNT} patterns.`,
  songEntries: `A song holds up to ${MAX_SONG_ENTRY_COUNT} entries.`,
  ccLocks: `A step holds up to ${MAX_CC_LOCK_COUNT} CC locks.`,
  ccLanes: `A track holds up to ${MAX_CC_LANE_COUNT} CC lanes.`,
  mappingSlots: `A mapping preset holds up to ${MAX_MAPPING_SLOT_COUNT} slots.`,
};
