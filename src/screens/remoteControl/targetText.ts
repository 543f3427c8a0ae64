import type { RemoteControl, RemoteTarget } from '@/src/midi/remoteControl';
import { findPattern } from '@/src/project/lookup';
import { formatNote } from '@/src/project/noteNames';
import type { Project } from '@/src/project/projectSchema';
import type { Track } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';

export interface TargetDescription {
  title: string;
  /** Identifies the target in accessibility labels, also when two tracks share a name. */
  accessibleName: string;
  /** Whether the slot holds a pattern, or the shown pattern has the track. */
  isPresent: boolean;
  /** The state that the binding changes, so that a new binding can be tried in place. */
  status: string | undefined;
}

function describeSlot(project: Project, slot: number): TargetDescription {
  const pattern = findPattern(project, slot);
  const content = pattern ? formatCount(pattern.tracks.length, 'track') : 'Empty';
  return {
    title: `Pattern ${slot}`,
    accessibleName: `pattern ${slot}`,
    isPresent: pattern !== undefined,
    status: project.activeSlot === slot ? `${content} · Selected` : content,
  };
}

function describeTrack(track: Track | undefined, trackNumber: number): TargetDescription {
  return {
    title: track?.name ?? `Track ${trackNumber}`,
    accessibleName: track ? `track ${trackNumber}, ${track.name}` : `track ${trackNumber}`,
    isPresent: track !== undefined,
    status: track?.muted ? 'Muted' : undefined,
  };
}

export function describeTarget(
  project: Project,
  shownSlot: number,
  { action, target }: RemoteTarget,
): TargetDescription {
  return action === 'selectPattern'
    ? describeSlot(project, target)
    : describeTrack(findPattern(project, shownSlot)?.tracks[target], target + 1);
}

/** Formats a control without its channel, such as "CC 20" or "Note C2". */
export function formatControl({ source, number }: RemoteControl): string {
  return source === 'cc' ? `CC ${number}` : `Note ${formatNote(number)}`;
}
