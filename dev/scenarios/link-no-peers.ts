import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** Link is the clock source and is on, with no peers. */
export default function createScenario() {
  return createPreview({
    projects: [{ ...buildDemoProject(), clockSource: 'link' }],
    midiSettings: { ...CONNECTED_MIDI_SETTINGS, networkAccess: 'granted' },
    initialPath: '/project/demo/midi',
    configure: ({ link }) => link.setStatus('enabled'),
  });
}
