import { DRUM_MACHINE } from '../fakes/fakePorts';
import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

const DISCONNECT_DELAY_MS = 4000;
const RECONNECT_DELAY_MS = 9000;

/** The selected drum machine disconnects, and is picked again when it returns. */
export default function createScenario() {
  return createPreview({
    projects: [buildDemoProject()],
    midiSettings: CONNECTED_MIDI_SETTINGS,
    initialPath: '/project/demo/midi',
    configure({ ports }) {
      setTimeout(() => ports.setDevices({ outputs: [] }), DISCONNECT_DELAY_MS);
      setTimeout(() => ports.setDevices({ outputs: [DRUM_MACHINE] }), RECONNECT_DELAY_MS);
    },
  });
}
