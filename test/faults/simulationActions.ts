import { CONTROLLER, DRUM_MACHINE } from '@/dev/fakes/fakePorts';
import { VIRTUAL_PORT_ID } from '@/src/services/midi';
import { getProjectKey, PROJECT_INDEX_KEY } from '@/src/storage/projectRepository';
import { buildBinding } from '@/test/midiInput';
import { pickElement, PROJECT_ACTIONS } from '@/test/randomActions';

import { MAPPING_PREFIX, PROJECT_PREFIX } from './AppSimulation';

export const MUTE_BINDING = buildBinding({ target: 1 });

function recordOpenProject({ library, model }) {
  const project = library.getOpenProject();
  if (project !== undefined) model.addVersion(getProjectKey(project.id), project);
}

/** Calls `action` with a listed project's id and latest version, which is `null` if corrupt. */
function createLibraryAction(action) {
  return async (app, value) => {
    const projectId = pickElement(app.model.listIds(PROJECT_PREFIX), value);
    if (projectId === undefined) return;
    const version = app.model.getLatestVersion(getProjectKey(projectId));
    await action(app, projectId, typeof version === 'string' ? null : version);
  };
}

function createRestartAction(pickCorruptKey) {
  return async (app, value) => {
    const { storedValues } = app;
    await app.terminateApp(value % 4);
    const key = pickCorruptKey([...storedValues.keys()], value);
    if (storedValues.has(key)) storedValues.set(key, storedValues.get(key).slice(0, value % 50));
    await app.launchApp();
    await USER_ACTIONS.playProject(app, value);
  };
}

/** Verifies that only a corrupt project fails to open, and that any other has its last edit. */
async function playProject({ library, model }, projectId, project) {
  expect(await library.openProject(projectId)).toBe(project !== null);
  if (project === null) return;
  expect(model.isLatestVersion(getProjectKey(projectId), library.getOpenProject())).toBe(true);
  library.getPlayback().play();
}

const USER_ACTIONS = {
  async createProject(app) {
    await app.library.openProject(app.library.createProject());
    recordOpenProject(app);
    app.library.getPlayback().play();
  },
  playProject: createLibraryAction(playProject),
  closeProject: createLibraryAction(({ library }, projectId) => library.closeProject(projectId)),
  renameProject: createLibraryAction(async ({ library, model, random }, projectId, project) => {
    const name = random.createId();
    await library.renameProject(projectId, name);
    if (project !== null) model.addVersion(getProjectKey(projectId), { ...project, name });
  }),
  duplicateProject: createLibraryAction(async ({ library, model }, projectId, project) => {
    await library.duplicateProject(projectId);
    if (project === null) return;
    const knownIds = model.listIds(PROJECT_PREFIX);
    const { id, name } = library
      .getState()
      .summaries.find((summary) => !knownIds.includes(summary.id));
    model.addVersion(getProjectKey(id), { ...project, id, name });
  }),
  deleteProject: createLibraryAction(({ library, model }, projectId) => {
    library.deleteProject(projectId);
    model.addVersion(getProjectKey(projectId), null);
  }),
  addMapping({ library, model }, value) {
    const slots = [{ label: 'Kick', note: value % 128 }];
    const preset = library.mappingStore.getState().addPreset({ name: 'Kit', slots });
    model.addVersion(MAPPING_PREFIX + preset.id, { version: 1, ...preset });
  },
  deleteMapping({ library, model }, value) {
    const preset = pickElement(library.mappingStore.getState().presets, value);
    if (preset === undefined) return;
    library.mappingStore.getState().deletePreset(preset.id);
    model.addVersion(MAPPING_PREFIX + preset.id, null);
  },
  toggleOutput: ({ library }, value) =>
    library.midiStore
      .getState()
      .toggleOutput(pickElement([DRUM_MACHINE.id, VIRTUAL_PORT_ID], value)),
  sendRemoteMute(app) {
    app.library.services.core.injectInput({ status: 0xb0, data1: MUTE_BINDING.number, data2: 127 });
    recordOpenProject(app);
  },
  enterBackground: ({ library }) => library.services.lifecycle.enterBackground(),
  enterForeground: ({ library }) => library.services.lifecycle.enterForeground(),
};

const EDIT_ACTIONS = Object.fromEntries(
  Object.entries(PROJECT_ACTIONS).map(([actionName, action]) => [
    actionName,
    (app, value) => {
      const stores = app.library.getState().openProjectStores;
      if (stores !== null) action(stores, value);
      recordOpenProject(app);
    },
  ]),
);

/** Each table maps a name to an action `(appSimulation, value) => Promise<void> | void`. */
export const APP_ACTIONS = { ...USER_ACTIONS, ...EDIT_ACTIONS };

export const WRITE_FAULTS = {
  failWrites: ({ storage }) => (storage.isFailing = true),
  allowWrites: ({ storage }) => (storage.isFailing = false),
  delayWrites: ({ storage }, value) => (storage.writeDelayMs = value % 3000),
};

export const RESTART_FAULTS = { restartApp: createRestartAction(() => undefined) };

export const CORRUPTION_FAULTS = {
  corruptIndex: createRestartAction(() => PROJECT_INDEX_KEY),
  corruptAnyDocument: createRestartAction(pickElement),
};

export const DEVICE_FAULTS = {
  disconnectDevices: ({ library }) =>
    library.services.ports.setDevices({ outputs: [], inputs: [] }),
  connectDevices: ({ library }) =>
    library.services.ports.setDevices({ outputs: [DRUM_MACHINE], inputs: [CONTROLLER] }),
  setLinkStatus: ({ library }, value) =>
    library.services.link.setStatus(pickElement(['enabled', 'connected'], value)),
};
