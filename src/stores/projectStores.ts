import { findMappingPreset } from '@/src/mapping/bundledMappings';
import { activateMapping } from '@/src/project/mappingEdits';
import { mappingSchema, type Project } from '@/src/project/projectSchema';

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
  initialProject: Project,
  { services, mappingStore }: CommonStores,
  resolveClock: ClockResolver,
): ProjectStores {
  const projectStore = createProjectStore(initialProject, services.random.createId);

  /** Updates the project's copy of its mapping when the preset differs from it. */
  function syncActiveMapping(): void {
    const { project, editProject, syncProject } = projectStore.getState();
    const preset = findMappingPreset(mappingStore.getState().presets, project.activeMappingId);
    if (preset === undefined) return;
    const mapping = mappingSchema.parse(preset);
    if (project.activeMapping === null) {
      // The document has no copy to differ from, so its tracks stay on their slots.
      syncProject((draft) => (draft.activeMapping = mapping));
    } else if (JSON.stringify(mapping) !== JSON.stringify(project.activeMapping)) {
      editProject((draft) => activateMapping(draft, preset));
    }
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
