import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** Remote learn with no input selected. */
export default function createScenario() {
  return createPreview({
    projects: [buildDemoProject()],
    midiSettings: { ...CONNECTED_MIDI_SETTINGS, selectedInputId: null },
    initialPath: '/project/demo/remote',
  });
}
