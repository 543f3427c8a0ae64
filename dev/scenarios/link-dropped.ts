import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

const DISCONNECT_DELAY_MS = 4000;

/** The last peer leaves the Link session a few seconds after launch. */
export default function createScenario() {
  return createPreview({
    projects: [{ ...buildDemoProject(), clockSource: 'link' }],
    midiSettings: { ...CONNECTED_MIDI_SETTINGS, networkAccess: 'granted' },
    initialPath: '/project/demo/midi',
    configure({ link }) {
      link.setStatus('connected');
      setTimeout(() => link.setStatus('enabled'), DISCONNECT_DELAY_MS);
    },
  });
}
