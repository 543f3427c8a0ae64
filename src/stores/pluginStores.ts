import { createStore, type StoreApi } from 'zustand/vanilla';

import { createHostClock } from '@/src/playback/clockSource';
import { parseProject, type ProjectFault } from '@/src/project/parseProject';
import type { Project } from '@/src/project/projectSchema';
import type { PluginServices } from '@/src/services/services';

import { createCommonStores, type CommonStores } from './commonStores';
import { createNewProject } from './newProject';
import { subscribeToEdits } from './projectStore';
import { createProjectStores, type ProjectStores } from './projectStores';

/** The project in the host's document, or the reason that it cannot be opened. */
type DocumentContent =
  { projectStores: ProjectStores; fault: null } | { projectStores: null; fault: ProjectFault };

type DocumentState = DocumentContent & {
  /** Increases whenever the content is replaced. */
  revision: number;
};

/** The state of one plugin instance. It is created outside React, so it plays with no view. */
export interface PluginStores extends CommonStores {
  documentStore: StoreApi<DocumentState>;
  /** Replaces the host's state with a new project. */
  resetDocument: () => void;
  dispose: () => void;
}

export function createPluginStores(services: PluginServices): PluginStores {
  const { hostDocument, random } = services;
  const commonStores = createCommonStores(services);
  const clock = createHostClock(services.hostClock);

  function writeProject(project: Project): void {
    hostDocument.writeState(JSON.stringify(project));
  }

  function openProject(project: Project): DocumentContent {
    const projectStores = createProjectStores(project, commonStores, () => clock);
    // The host can save at any moment, so there is no autosave delay.
    const unsubscribeEdits = subscribeToEdits(projectStores.projectStore, writeProject);

    function dispose(): void {
      unsubscribeEdits();
      projectStores.dispose();
    }

    return { projectStores: { ...projectStores, dispose }, fault: null };
  }

  function openNewProject(): DocumentContent {
    const project: Project = { ...createNewProject(random, []), clockSource: 'host' };
    writeProject(project);
    return openProject(project);
  }

  function openHostState(): DocumentContent {
    const json = hostDocument.readState();
    if (json === null) return openNewProject();
    const result = parseProject(json);
    return result.success
      ? openProject(result.project)
      : { projectStores: null, fault: result.fault };
  }

  const documentStore = createStore<DocumentState>(() => ({ ...openHostState(), revision: 0 }));

  function replaceContent(openContent: () => DocumentContent): void {
    const { projectStores, revision } = documentStore.getState();
    projectStores?.dispose();
    documentStore.setState({ ...openContent(), revision: revision + 1 });
  }

  const unsubscribeRestore = hostDocument.onRestore(() => replaceContent(openHostState));

  return {
    ...commonStores,
    documentStore,
    resetDocument: () => replaceContent(openNewProject),
    dispose() {
      unsubscribeRestore();
      documentStore.getState().projectStores?.dispose();
    },
  };
}
