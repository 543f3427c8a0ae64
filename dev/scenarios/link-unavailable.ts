import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** A build without LinkKit. The project asks for Link and plays on the internal clock. */
export default function createScenario() {
  return createPreview({
    projects: [{ ...buildDemoProject(), clockSource: 'link' }],
    midiSettings: CONNECTED_MIDI_SETTINGS,
    initialPath: '/project/demo/midi',
    configure: ({ link }) => link.setStatus('unavailable'),
  });
}
