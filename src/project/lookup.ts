import type { Pattern, Project, Song } from './projectSchema';
import type { Track } from './trackSchema';

export function findPattern(project: Project, slot: number): Pattern | undefined {
  return project.patterns.find((pattern) => pattern.slot === slot);
}

/** Returns the pattern of a slot that the caller knows to be occupied. */
export function getPattern(project: Project, slot: number): Pattern {
  const pattern = findPattern(project, slot);
  if (pattern === undefined) throw new RangeError(`slot ${slot} holds no pattern`);
  return pattern;
}

export interface TrackLocation {
  pattern: Pattern;
  track: Track;
  trackIndex: number;
}

export function findTrackLocation(project: Project, trackId: string): TrackLocation | undefined {
  for (const pattern of project.patterns) {
    const trackIndex = pattern.tracks.findIndex(({ id }) => id === trackId);
    const track = pattern.tracks[trackIndex];
    if (track !== undefined) return { pattern, track, trackIndex };
  }
  return undefined;
}

export function getTrackLocation(project: Project, trackId: string): TrackLocation {
  const location = findTrackLocation(project, trackId);
  if (location === undefined) throw new RangeError(`no track has trackId ${trackId}`);
  return location;
}

export function isSongActive(song: Song): boolean {
  return song.enabled && song.entries.length > 0;
}
