import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** Every write fails until `fakes.storage.isFailing` is set to `false`. */
export default function createScenario() {
  return createPreview({
    projects: [buildDemoProject()],
    midiSettings: CONNECTED_MIDI_SETTINGS,
    initialPath: '/project/demo',
    configure: ({ storage }) => (storage.isFailing = true),
  });
}
