import { createStore, type StoreApi } from 'zustand/vanilla';

import { getUniqueName } from '@/src/project/names';
import type { ProjectFault } from '@/src/project/parseProject';
import type { Project } from '@/src/project/projectSchema';
import type { StandaloneServices } from '@/src/services/services';
import { createProjectRepository } from '@/src/storage/projectRepository';
import type { ProjectSummary } from '@/src/storage/projectSummary';
import { createTaskQueue } from '@/src/storage/taskQueue';

import { loadPresets, type CommonStores } from './commonStores';
import { createNewProject } from './newProject';
import type { ProjectStores } from './projectStores';
import { openStandaloneProject } from './standaloneProject';

const FAULT_EXPLANATIONS: Record<ProjectFault | 'deleted', string> = {
  damaged: 'Its saved data is damaged. Mutabeat has left it untouched.',
  newerVersion: 'It was saved by a newer version. Update Mutabeat to open it.',
  deleted: 'It has been deleted.',
};

export interface LibraryState {
  /** `failed` means that storage could not be listed; `loadLibrary` can be called again. */
  status: 'loading' | 'ready' | 'failed';
  summaries: ProjectSummary[];
  openProjectStores: ProjectStores | null;
  /** Loads the project index and the presets. */
  loadLibrary: () => Promise<void>;
  /** Returns the new project's id. */
  createProject: () => string;
  duplicateProject: (projectId: string) => Promise<void>;
  renameProject: (projectId: string, name: string) => Promise<void>;
  deleteProject: (projectId: string) => void;
  /**
   * Resolves with whether the project is open. A failure has been shown to the user. Closing the
   * project or opening another one while it loads cancels the request.
   */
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
  const { createId } = services.random;

  return createStore((set, get) => {
    const repository = createProjectRepository(commonStores.storage, (summaries) =>
      set({ summaries }),
    );
    const enqueueTask = createTaskQueue();
    let requestedProjectId: string | null = null;

    function listTakenNames(exceptProjectId?: string): string[] {
      const otherSummaries = get().summaries.filter(({ id }) => id !== exceptProjectId);
      return otherSummaries.map(({ name }) => name);
    }

    function findOpenProjectState(projectId: string) {
      return findOpenProjectStores(get(), projectId)?.projectStore.getState();
    }

    function isProjectOpen(projectId: string): boolean {
      return findOpenProjectStores(get(), projectId) !== null;
    }

    function showFault(fault: keyof typeof FAULT_EXPLANATIONS): void {
      commonStores.toastStore.getState().showToast({
        tone: 'warning',
        message: 'This project can’t be opened',
        detail: FAULT_EXPLANATIONS[fault],
      });
    }

    /**
     * Calls `action` with the latest version of the project, or shows why there is none. Actions
     * run one at a time, so that none works on a document that another is about to replace.
     */
    function runProjectAction(projectId: string, action: (project: Project) => void) {
      return enqueueTask(async () => {
        const openState = findOpenProjectState(projectId);
        if (openState !== undefined) {
          action(openState.project);
          return;
        }
        const result = await repository.loadProject(projectId);
        if (!get().summaries.some(({ id }) => id === projectId)) showFault('deleted');
        else if (result.success) action(result.project);
        else showFault(result.fault);
      });
    }

    function saveDuplicate(project: Project): void {
      const createdAt = new Date().toISOString();
      const name = getUniqueName(project.name, listTakenNames());
      repository.saveProject({ ...project, id: createId(), name, createdAt, updatedAt: createdAt });
    }

    function saveName(project: Project, requestedName: string): void {
      const name = getUniqueName(requestedName, listTakenNames(project.id));
      if (name === '' || name === project.name) return;
      findOpenProjectState(project.id)?.editProject((draft) => (draft.name = name));
      repository.saveProject({ ...project, name, updatedAt: new Date().toISOString() });
    }

    function openRequestedProject(project: Project): void {
      if (project.id !== requestedProjectId || isProjectOpen(project.id)) return;
      get().openProjectStores?.dispose();
      const stores = openStandaloneProject(project, commonStores, services, repository.saveProject);
      set({ openProjectStores: stores });
    }

    function closeProject(projectId: string): void {
      if (projectId === requestedProjectId) requestedProjectId = null;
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

      async loadLibrary() {
        const results = await Promise.allSettled([
          repository.loadIndex(),
          loadPresets(commonStores),
        ]);
        set({ status: results.some(({ status }) => status === 'rejected') ? 'failed' : 'ready' });
      },

      createProject() {
        const project = createNewProject(services.random, listTakenNames());
        repository.saveProject(project);
        return project.id;
      },

      duplicateProject: (projectId) => runProjectAction(projectId, saveDuplicate),

      renameProject: (projectId, name) =>
        runProjectAction(projectId, (project) => saveName(project, name)),

      deleteProject(projectId) {
        closeProject(projectId);
        repository.deleteProject(projectId);
      },

      async openProject(projectId) {
        requestedProjectId = projectId;
        await runProjectAction(projectId, openRequestedProject);
        return isProjectOpen(projectId);
      },
    };
  });
}
