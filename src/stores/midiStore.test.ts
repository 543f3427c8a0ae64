import { CONTROLLER, DRUM_MACHINE } from '@/dev/fakes/fakePorts';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import { CONNECTED_MIDI_SETTINGS, storeInitialState } from '@/dev/fixtures/initialState';
import { MIDI_SETTINGS_KEY } from '@/src/storage/midiSettings';
import { flushPromises } from '@/test/library';

import { createStandaloneStores } from './standaloneStores';

const NO_HARDWARE = { outputs: [], inputs: [] };
const ALL_HARDWARE = { outputs: [DRUM_MACHINE], inputs: [CONTROLLER] };
const NO_ROUTING = { outputIds: [], inputId: null };
const HARDWARE_ROUTING = { outputIds: ['1001'], inputId: '2001' };
const NETWORK_SELECTION = { selectedOutputIds: ['network'], selectedInputId: 'network' };

async function launchStore({ midiSettings = undefined, services = createFakeServices() } = {}) {
  storeInitialState(services.storage, { midiSettings });
  const { loadSettings, toggleOutput, selectInput } =
    createStandaloneStores(services).midiStore.getState();
  await loadSettings();
  await flushPromises();
  return { ...services, toggleOutput, selectInput };
}

/** Makes access requests stay pending until the returned function grants them. */
function deferAccess(localNetwork) {
  let grantAccess;
  const decision = new Promise((resolve) => (grantAccess = () => resolve('granted')));
  localNetwork.requestAccess = jest.fn(() => decision);
  return grantAccess;
}

describe('selection', () => {
  it('routes to several outputs', async () => {
    const { ports, toggleOutput } = await launchStore();

    await toggleOutput('1001');
    await toggleOutput('virtual');

    expect(ports.getRouting().outputIds).toEqual(['1001', 'virtual']);
  });

  it('removes a deselected output from the routing', async () => {
    const { ports, toggleOutput } = await launchStore({
      midiSettings: { selectedOutputIds: ['1001', 'virtual'] },
    });

    await toggleOutput('1001');

    expect(ports.getRouting().outputIds).toEqual(['virtual']);
  });

  it('survives a relaunch', async () => {
    const { storage, toggleOutput, selectInput } = await launchStore();
    await toggleOutput('1001');
    await selectInput('2001');
    await flushPromises();

    const { ports } = await launchStore({ services: { ...createFakeServices(), storage } });

    expect(ports.getRouting()).toEqual(HARDWARE_ROUTING);
  });

  it('is empty when the stored settings are damaged', async () => {
    const services = createFakeServices();
    services.storage.values.set(MIDI_SETTINGS_KEY, '{"selectedOutputIds":');

    const { ports } = await launchStore({ services });

    expect(ports.getRouting()).toEqual(NO_ROUTING);
  });
});

describe('a lost device', () => {
  it('leaves the routing', async () => {
    const { ports } = await launchStore({ midiSettings: CONNECTED_MIDI_SETTINGS });

    ports.setDevices(NO_HARDWARE);

    expect(ports.getRouting()).toEqual(NO_ROUTING);
  });

  it('is picked again when it returns', async () => {
    const { ports } = await launchStore({ midiSettings: CONNECTED_MIDI_SETTINGS });
    ports.setDevices(NO_HARDWARE);

    ports.setDevices(ALL_HARDWARE);

    expect(ports.getRouting()).toEqual(HARDWARE_ROUTING);
  });

  it('is picked again after a relaunch without it', async () => {
    const services = createFakeServices();
    services.ports.setDevices(NO_HARDWARE);
    const { ports } = await launchStore({ midiSettings: CONNECTED_MIDI_SETTINGS, services });

    ports.setDevices(ALL_HARDWARE);

    expect(ports.getRouting()).toEqual(HARDWARE_ROUTING);
  });

  it('stays selected while other outputs change', async () => {
    const { ports, toggleOutput } = await launchStore({ midiSettings: CONNECTED_MIDI_SETTINGS });
    ports.setDevices(NO_HARDWARE);
    await toggleOutput('virtual');

    ports.setDevices(ALL_HARDWARE);

    expect(ports.getRouting().outputIds).toEqual(['1001', 'virtual']);
  });

  it('is not confused with another device of the same name', async () => {
    const { ports } = await launchStore({ midiSettings: CONNECTED_MIDI_SETTINGS });

    ports.setDevices({ outputs: [{ ...DRUM_MACHINE, id: '1002' }] });

    expect(ports.getRouting().outputIds).toEqual([]);
  });
});

describe('local-network access', () => {
  it('is not requested before a network option is chosen', async () => {
    const { lifecycle, localNetwork, toggleOutput } = await launchStore();

    await toggleOutput('virtual');
    lifecycle.enterForeground();

    expect(localNetwork.requestCount).toBe(0);
  });

  it('is requested for the first network option only', async () => {
    const { localNetwork, toggleOutput, selectInput } = await launchStore();

    await toggleOutput('network');
    await selectInput('network');

    expect(localNetwork.requestCount).toBe(1);
  });

  it.each(['toggleOutput', 'selectInput'])('blocks %s when denied', async (actionName) => {
    const store = await launchStore();
    store.localNetwork.setDecision('denied');

    await store[actionName]('network');

    expect(store.ports.getRouting()).toEqual(NO_ROUTING);
  });

  it.each([
    ['granted', 'denied', NO_ROUTING],
    ['denied', 'granted', { outputIds: ['network'], inputId: 'network' }],
  ])(
    'follows a change from %s to %s on return',
    async (networkAccess, decision, expectedRouting) => {
      const services = createFakeServices();
      services.localNetwork.setDecision(networkAccess);
      await launchStore({ midiSettings: { ...NETWORK_SELECTION, networkAccess }, services });

      services.localNetwork.setDecision(decision);
      services.lifecycle.enterForeground();
      await flushPromises();

      expect(services.ports.getRouting()).toEqual(expectedRouting);
    },
  );

  it('is checked again at launch', async () => {
    const { ports } = await launchStore({
      midiSettings: { ...NETWORK_SELECTION, networkAccess: 'denied' },
    });

    expect(ports.getRouting().outputIds).toEqual(['network']);
  });

  it('has one pending request at most', async () => {
    const { localNetwork, toggleOutput, selectInput } = await launchStore();
    const grantAccess = deferAccess(localNetwork);

    const selections = [toggleOutput('network'), selectInput('network')];
    grantAccess();
    await Promise.all(selections);

    expect(localNetwork.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('does not replace an input that was chosen while the request was pending', async () => {
    const { localNetwork, ports, selectInput } = await launchStore();
    const grantAccess = deferAccess(localNetwork);
    const networkSelection = selectInput('network');
    await selectInput('2001');

    grantAccess();
    await networkSelection;

    expect(ports.getRouting().inputId).toBe('2001');
  });
});
