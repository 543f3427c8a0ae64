import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** A project saved at 124 BPM opens in a Link session at 98 BPM, which keeps its tempo. */
export default function createScenario() {
  return createPreview({
    projects: [{ ...buildDemoProject(), clockSource: 'link' }],
    midiSettings: { ...CONNECTED_MIDI_SETTINGS, networkAccess: 'granted' },
    initialPath: '/project/demo/midi',
    configure({ link, transport }) {
      transport.setTempo(98);
      link.setStatus('connected');
    },
  });
}
