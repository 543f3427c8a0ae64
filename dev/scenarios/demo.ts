import { buildDemoLibrary } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** A finished project, open in the Sequencer with an output selected. */
export default function createScenario() {
  return createPreview({
    projects: buildDemoLibrary(),
    midiSettings: CONNECTED_MIDI_SETTINGS,
    initialPath: '/project/demo',
  });
}
