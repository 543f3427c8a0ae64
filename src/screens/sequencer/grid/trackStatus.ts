import { isAutoMutating } from '@/src/mutation/generations';
import { formatNote, formatScale } from '@/src/project/noteNames';
import type { Mapping } from '@/src/project/projectSchema';
import { getDrumNote, isMappingSlotMissing } from '@/src/project/trackNote';
import type { Track } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';

/** What a track's header shows besides the name. */
export interface TrackStatus {
  /** Such as "C2 · Ch 10 · 5 steps"; empty if there is no detail to show. */
  detailText: string;
  isAuto: boolean;
  isLocked: boolean;
  isSlotMissing: boolean;
}

interface StatusOptions {
  mapping: Mapping | null;
  /** The pattern's step count. Only a shorter track states its length. */
  stepCount: number;
  /** `full` is a line above the cells, `medium` a tablet's column and `narrow` a phone's. */
  headerSize: 'full' | 'medium' | 'narrow';
}

/** Names the badge that would otherwise stand alone under the track's name. */
function getBadgeCaption(track: Track, mapping: Mapping | null): string {
  if (isMappingSlotMissing(track, mapping)) return 'No slot';
  return track.randomLocked ? 'Locked' : '';
}

function formatDetails(track: Track, { mapping, stepCount, headerSize }: StatusOptions): string {
  const key = track.noteMode === 'scale' ? formatScale(track) : null;
  const length = track.length < stepCount ? formatCount(track.length, 'step') : null;
  const routing = `${key ?? formatNote(getDrumNote(track, mapping))} · Ch ${track.channel}`;
  if (headerSize === 'full') return length === null ? routing : `${routing} · ${length}`;
  // In a column, the Auto badge takes the width of the text.
  if (isAutoMutating(track)) return '';
  return length ?? key ?? (headerSize === 'medium' ? routing : getBadgeCaption(track, mapping));
}

export function getTrackStatus(track: Track, options: StatusOptions): TrackStatus {
  return {
    detailText: formatDetails(track, options),
    isAuto: isAutoMutating(track),
    isLocked: track.randomLocked,
    isSlotMissing: isMappingSlotMissing(track, options.mapping),
  };
}

/** Describes the badges for VoiceOver; empty if there is none. */
export function describeBadges({ isAuto, isLocked, isSlotMissing }: TrackStatus): string {
  const badges = [
    isAuto && 'auto mutation',
    isLocked && 'locked',
    isSlotMissing && 'mapping slot missing',
  ];
  return badges.filter(Boolean).join(', ');
}
