import * as fc from 'fast-check';

import { buildSong } from '@/dev/fixtures/buildProject';
import { CONNECTED_MIDI_SETTINGS, storeInitialState } from '@/dev/fixtures/initialState';
import { createStorage } from '@/test/library';
import { ALL_HITS } from '@/test/playback';
import { createActionsArbitrary, pickElement } from '@/test/randomActions';
import { listSoundingNotes } from '@/test/sentEvents';

import { AppSimulation, MAPPING_PREFIX, PROJECT_PREFIX } from './AppSimulation';
import {
  APP_ACTIONS,
  CORRUPTION_FAULTS,
  DEVICE_FAULTS,
  MUTE_BINDING,
  RESTART_FAULTS,
  WRITE_FAULTS,
} from './simulationActions';

const PARAMETERS = { seed: 1, numRuns: 20 };
const MAX_ACTION_COUNT = 100;
const PAUSES_MS = [0, 0, 0, 30, 200, 600, 1100];

const PATTERN = { stepCount: 4, tracks: [{ hits: ALL_HITS }, { hits: 'x.x' }] };

async function startSimulation() {
  jest.useFakeTimers({ now: new Date('2027-02-01T00:00:00Z') });
  const storage = createStorage(
    { id: 'live', name: 'Live', patterns: [PATTERN, PATTERN], remoteBindings: [MUTE_BINDING] },
    {
      id: 'song',
      name: 'Song',
      patterns: [PATTERN],
      song: buildSong([[1, 2]]),
      clockSource: 'link',
    },
  );
  storeInitialState(storage, { midiSettings: CONNECTED_MIDI_SETTINGS });
  const app = new AppSimulation(storage.values);
  await app.launchApp();
  await APP_ACTIONS.playProject(app, 0);
  return app;
}

function verifyLists({ library, model }) {
  const { presets, damagedIds } = library.mappingStore.getState();
  const projectIds = library.getState().summaries.map(({ id }) => id);
  expect(projectIds.sort()).toEqual(model.listIds(PROJECT_PREFIX));
  expect(model.listIds(MAPPING_PREFIX)).toHaveLength(presets.length + damagedIds.length);
}

function verifyOutput({ library, events }) {
  const { ports, transport } = library.services;
  const { selectedOutputIds } = library.midiStore.getState();
  const presentIds = ports.listOutputs().map(({ id }) => id);
  expect(ports.getRouting().outputIds).toEqual(
    presentIds.filter((id) => selectedOutputIds.includes(id)),
  );
  if (library.getOpenProject() === undefined || !transport.getPosition().isPlaying) {
    expect(listSoundingNotes(events)).toEqual([]);
  }
}

/** Runs `actions` during playback, and verifies the invariants after each one. */
async function runSession(actionTable, actions) {
  const app = await startSimulation();
  for (const [actionName, value] of actions) {
    await actionTable[actionName](app, value);
    await app.advanceTime(pickElement(PAUSES_MS, value));
    await app.verifyWrites();
    expect(app.storage.overlappedKeys).toEqual([]);
    verifyLists(app);
    verifyOutput(app);
  }
  return app;
}

it.each([
  ['failing and slow writes', WRITE_FAULTS],
  ['restarts', { ...WRITE_FAULTS, ...RESTART_FAULTS }],
  ['corrupt documents and indexes', CORRUPTION_FAULTS],
  ['devices that come and go', DEVICE_FAULTS],
  ['every fault', { ...WRITE_FAULTS, ...RESTART_FAULTS, ...CORRUPTION_FAULTS, ...DEVICE_FAULTS }],
])('a random session with %s loses no data and leaves no note sounding', async (_, faults) => {
  const actionTable = { ...APP_ACTIONS, ...faults };

  await fc.assert(
    fc.asyncProperty(createActionsArbitrary(actionTable, MAX_ACTION_COUNT), async (actions) => {
      const app = await runSession(actionTable, actions);

      await app.recoverStorage();

      expect(app.model.listUnsavedKeys()).toEqual([]);
    }),
    PARAMETERS,
  );
});
