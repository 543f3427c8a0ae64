import { DEFAULT_CHANNEL } from '@/src/project/defaults';
import { listMappedTracks } from '@/src/project/mappingEdits';
import type { Project } from '@/src/project/projectSchema';

import type { MappingPreset } from './mappingPreset';

/** Returns the channel that all mapped tracks share, or `null` if they differ or there are none. */
export function findMappedChannel(project: Project): number | null {
  const [channel = null, ...otherChannels] = listMappedTracks(project).map(
    (track) => track.channel,
  );
  return otherChannels.every((otherChannel) => otherChannel === channel) ? channel : null;
}

export function setMappedChannel(project: Project, channel: number): void {
  for (const track of listMappedTracks(project)) track.channel = channel;
}

/**
 * Returns the channel of `preset`'s test notes. The active preset prefers the first mapped track's
 * channel, and any other preset its own default.
 */
export function getTestChannel(project: Project, preset: MappingPreset): number {
  const trackChannel = listMappedTracks(project)[0]?.channel;
  if (preset.id === project.activeMappingId && trackChannel !== undefined) return trackChannel;
  return preset.defaultChannel ?? trackChannel ?? DEFAULT_CHANNEL;
}
