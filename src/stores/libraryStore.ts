import { createStore, type StoreApi } from 'zustand/vanilla';

import { GENERAL_MIDI_KIT } from '@/src/mapping/bundledMappings';
import { createProject } from '@/src/project/defaults';
import { getUniqueName } from '@/src/project/names';
import type { ProjectFault } from '@/src/project/parseProject';
import type { Project } from '@/src/project/projectSchema';
import type { StandaloneServices } from '@/src/services/services';
import { createProjectRepository } from '@/src/storage/projectRepository';
import type { ProjectSummary } from '@/src/storage/projectSummary';

import { loadPresets, type CommonStores } from './commonStores';
import type { ProjectStores } from './projectStores';
import { openStandaloneProject } from './standaloneProject';

const NEW_PROJECT_NAME = 'New Project';

const FAULT_EXPLANATIONS: Record<ProjectFault, string> = {
  damaged: 'Its saved data is damaged. Mutabeat has left it untouched.',
  newerVersion: 'It was saved by a newer version. Update Mutabeat to open it.',
};

export interface LibraryState {
  /** `failed` means that storage could not be listed; `load` can be called again. */
  status: 'loading' | 'ready' | 'failed';
  summaries: ProjectSummary[];
  openProjectStores: ProjectStores | null;
  /** Loads the project index and the presets. */
  load: () => Promise<void>;
  /** Returns the new project's id. */
  createProject: () => string;
  duplicateProject: (projectId: string) => Promise<void>;
  renameProject: (projectId: string, name: string) => Promise<void>;
  deleteProject: (projectId: string) => void;
  /** Resolves with whether the project is open. A failure has been shown to the user. */
  openProject: (projectId: string) => Promise<boolean>;
  /** Stops and saves the project, if it is the open one. */
  closeProject: (projectId: string) => void;
}

export type LibraryStore = StoreApi<LibraryState>;

export function findOpenProjectStores(
  { openProjectStores }: LibraryState,
  projectId: string,
): ProjectStores | null {
  const isOpen = openProjectStores?.projectStore.getState().project.id === projectId;
  return isOpen ? openProjectStores : null;
}

export function createLibraryStore(
  services: StandaloneServices,
  commonStores: CommonStores,
): LibraryStore {
  const { createId, createSeed } = services.random;

  return createStore((set, get) => {
    const repository = createProjectRepository(commonStores.storage, (summaries) =>
      set({ summaries }),
    );

    function getFreeName(name: string, ownProjectId?: string): string {
      const otherSummaries = get().summaries.filter(({ id }) => id !== ownProjectId);
      return getUniqueName(
        name,
        otherSummaries.map((summary) => summary.name),
      );
    }

    function findOpenProjectState(projectId: string) {
      return findOpenProjectStores(get(), projectId)?.projectStore.getState();
    }

    async function loadProject(projectId: string): Promise<Project | null> {
      const result = await repository.loadProject(projectId);
      if (result.success) return findOpenProjectState(projectId)?.project ?? result.project;
      commonStores.toastStore.getState().showToast({
        tone: 'warning',
        message: 'This project can’t be opened',
        detail: FAULT_EXPLANATIONS[result.fault],
      });
      return null;
    }

    function closeProject(projectId: string): void {
      const stores = findOpenProjectStores(get(), projectId);
      if (stores === null) return;
      stores.dispose();
      set({ openProjectStores: null });
    }

    return {
      status: 'loading',
      summaries: [],
      openProjectStores: null,
      closeProject,

      async load() {
        const results = await Promise.allSettled([
          repository.loadIndex(),
          loadPresets(commonStores),
        ]);
        set({ status: results.some(({ status }) => status === 'rejected') ? 'failed' : 'ready' });
      },

      createProject() {
        const project = createProject({
          name: getFreeName(NEW_PROJECT_NAME),
          mappingPreset: GENERAL_MIDI_KIT,
          createdAt: new Date().toISOString(),
          seed: createSeed(),
          createId,
        });
        repository.saveProject(project);
        return project.id;
      },

      async duplicateProject(projectId) {
        const project = await loadProject(projectId);
        if (project === null) return;
        const createdAt = new Date().toISOString();
        const name = getFreeName(project.name);
        repository.saveProject({
          ...project,
          id: createId(),
          name,
          createdAt,
          updatedAt: createdAt,
        });
      },

      async renameProject(projectId, requestedName) {
        const project = await loadProject(projectId);
        if (project === null) return;
        const name = getFreeName(requestedName, projectId);
        findOpenProjectState(projectId)?.editProject((draft) => (draft.name = name));
        repository.saveProject({ ...project, name, updatedAt: new Date().toISOString() });
      },

      deleteProject(projectId) {
        closeProject(projectId);
        repository.deleteProject(projectId);
      },

      async openProject(projectId) {
        if (findOpenProjectStores(get(), projectId) !== null) return true;
        const project = await loadProject(projectId);
        if (project === null) return false;
        get().openProjectStores?.dispose();
        const stores = openStandaloneProject(
          project,
          commonStores,
          services,
          repository.saveProject,
        );
        set({ openProjectStores: stores });
        return true;
      },
    };
  });
}
