import { findMappingPreset } from '@/src/mapping/bundledMappings';
import { activateMapping } from '@/src/project/mappingEdits';
import { mappingSchema } from '@/src/project/projectSchema';
import type { Project } from '@/src/project/projectSchema';

import type { CommonStores } from './commonStores';
import { createMutationStore, type MutationStore } from './mutationStore';
import { createPlaybackStore, type ClockResolver, type PlaybackStore } from './playbackStore';
import { createProjectStore, type ProjectStore } from './projectStore';
import { createRemoteStore, type RemoteStore } from './remoteStore';
import { createStepEditor, type StepEditor } from './stepEditor';
import { createVariationStore, type VariationStore } from './variationStore';

/** The state of one open project. It plays and answers remote control with no mounted view. */
export interface ProjectStores {
  projectStore: ProjectStore;
  playbackStore: PlaybackStore;
  variationStore: VariationStore;
  mutationStore: MutationStore;
  remoteStore: RemoteStore;
  stepEditor: StepEditor;
  /** Stops playback and detaches from the services. */
  dispose: () => void;
}

export function createProjectStores(
  project: Project,
  { services, mappingStore }: CommonStores,
  resolveClock: ClockResolver,
): ProjectStores {
  const projectStore = createProjectStore(project, services.random.createId);

  /** Updates the project's copy of its mapping when the preset differs from it. */
  function syncActiveMapping(): void {
    const { activeMappingId, activeMapping } = projectStore.getState().project;
    const preset = findMappingPreset(mappingStore.getState().presets, activeMappingId);
    if (preset === undefined) return;
    if (JSON.stringify(mappingSchema.parse(preset)) === JSON.stringify(activeMapping)) return;
    projectStore.getState().editProject((draft) => activateMapping(draft, preset));
  }

  syncActiveMapping();
  const playbackStore = createPlaybackStore(projectStore, services, resolveClock);
  const variationStore = createVariationStore(projectStore, playbackStore);
  const mutationStore = createMutationStore(
    projectStore,
    variationStore,
    services.random.createSeed,
  );
  const remoteStore = createRemoteStore(projectStore, playbackStore);
  const unsubscribeMappings = mappingStore.subscribe(syncActiveMapping);
  const unsubscribeInput = services.midiInput.onMessage(remoteStore.getState().handleMessage);

  return {
    projectStore,
    playbackStore,
    variationStore,
    mutationStore,
    remoteStore,
    stepEditor: createStepEditor(projectStore, mutationStore, variationStore),
    dispose() {
      unsubscribeMappings();
      unsubscribeInput();
      playbackStore.getState().dispose();
    },
  };
}
