import { createFakeServices } from '@/dev/fakes/fakeServices';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { buildProject } from '@/dev/fixtures/buildProject';
import { storeInitialState } from '@/dev/fixtures/initialState';
import { getProjectKey } from '@/src/storage/projectRepository';
import { createStandaloneStores, loadStandaloneStores } from '@/src/stores/standaloneStores';

/** Returns a storage that holds the project of each spec, and no index. */
export function createStorage(...projectSpecs) {
  const storage = createMemoryStorage();
  storeInitialState(storage, { projects: projectSpecs.map((spec) => buildProject(spec)) });
  return storage;
}

/** Lets every read and write complete that does not wait for a timer. Requires fake timers. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Creates the standalone stores on `storage`, with the library's actions, without loading them. */
export function createLibrary(storage = createStorage(), otherServices = {}) {
  const stores = createStandaloneStores({ ...createFakeServices(), ...otherServices, storage });
  const getState = stores.libraryStore.getState;
  const { loadLibrary, createProject, duplicateProject, renameProject, deleteProject } = getState();
  const { openProject, closeProject } = getState();
  const getProjectState = () => getState().openProjectStores?.projectStore.getState();
  return {
    ...stores,
    getState,
    loadLibrary,
    createProject,
    duplicateProject,
    renameProject,
    deleteProject,
    openProject,
    closeProject,
    editProject: (recipe) => getProjectState().editProject(recipe),
    getOpenProject: () => getProjectState()?.project,
    getPlayback: () => getState().openProjectStores.playbackStore.getState(),
    getToast: () => stores.toastStore.getState().toast,
    listNames: () => getState().summaries.map(({ name }) => name),
  };
}

/** Creates and loads the standalone stores, as a launch of the app does. */
export async function launchLibrary(storage = createStorage(), otherServices = {}) {
  const library = createLibrary(storage, otherServices);
  await loadStandaloneStores(library);
  await flushPromises();
  return library;
}

/** Returns the stored document of `projectId`, or `null` if there is none. */
export function readStoredProject(storage, projectId) {
  return JSON.parse(storage.values.get(getProjectKey(projectId)) ?? 'null');
}

/** Makes each read of `storage` take its value at once and resolve `delayMs` later. */
export function delayReads(storage, delayMs) {
  const { getItem, getAllKeys } = storage;
  storage.getItem = (key) => delayResult(getItem(key), delayMs);
  storage.getAllKeys = () => delayResult(getAllKeys(), delayMs);
}

export function delayResult(result, delayMs) {
  return new Promise((resolve) => setTimeout(() => resolve(result), delayMs));
}
