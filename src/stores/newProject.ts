import { GENERAL_MIDI_KIT } from '@/src/mapping/bundledMappings';
import { createProject } from '@/src/project/defaults';
import { getUniqueName } from '@/src/project/names';
import type { Project } from '@/src/project/projectSchema';
import type { RandomSource } from '@/src/services/device';

const NEW_PROJECT_NAME = 'New Project';

export function createNewProject(random: RandomSource, takenNames: readonly string[]): Project {
  return createProject({
    name: getUniqueName(NEW_PROJECT_NAME, takenNames),
    mappingPreset: GENERAL_MIDI_KIT,
    createdAt: new Date().toISOString(),
    seed: random.createSeed(),
    createId: random.createId,
  });
}
