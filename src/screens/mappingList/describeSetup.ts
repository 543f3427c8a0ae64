import { findMappedChannel } from '@/src/mapping/mappedChannels';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import type { Project } from '@/src/project/projectSchema';

/** Returns what the user may still have to set before `preset`'s instrument responds, if anything. */
export function describeSetup(
  { defaultChannel, setupHint }: MappingPreset,
  project: Project,
): string | undefined {
  if (defaultChannel !== null && defaultChannel !== findMappedChannel(project)) {
    return `Its default channel is ${defaultChannel}. Open the preset to move your tracks there.`;
  }
  return setupHint ?? undefined;
}
