import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** A relaunch without the selected drum machine and controller. Plugging them in picks them. */
export default function createScenario() {
  return createPreview({
    projects: [buildDemoProject()],
    midiSettings: CONNECTED_MIDI_SETTINGS,
    initialPath: '/project/demo/midi',
    configure: ({ ports }) => ports.setDevices({ outputs: [], inputs: [] }),
  });
}
