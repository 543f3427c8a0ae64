import { isAutoMutating } from '@/src/mutation/generations';
import { formatNote, formatScale } from '@/src/project/noteNames';
import type { Mapping } from '@/src/project/projectSchema';
import { getDrumNote, isMappingSlotMissing } from '@/src/project/trackNote';
import type { Track } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';

/** Formats the note or key, the channel and a short track's length: "C2 · Ch 10 · 5 steps". */
export function formatTrackDetails(
  track: Track,
  mapping: Mapping | null,
  stepCount: number,
): string {
  const isScale = track.noteMode === 'scale';
  const details = [
    isScale ? formatScale(track) : formatNote(getDrumNote(track, mapping)),
    `Ch ${track.channel}`,
  ];
  if (track.length < stepCount) details.push(formatCount(track.length, 'step'));
  return details.join(' · ');
}

/** Formats the one detail that a narrow header has room for; empty if the track needs none. */
export function formatMainTrackDetail(track: Track, stepCount: number): string {
  if (track.length < stepCount) return formatCount(track.length, 'step');
  return track.noteMode === 'scale' ? formatScale(track) : '';
}

/** Describes the header's badges for VoiceOver. */
export function describeTrackBadges(track: Track, mapping: Mapping | null): string {
  const badges = [
    isAutoMutating(track) && 'auto mutation',
    track.randomLocked && 'locked',
    isMappingSlotMissing(track, mapping) && 'mapping slot missing',
  ];
  return badges.filter(Boolean).join(', ');
}
