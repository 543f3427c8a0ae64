import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** Local-network access is denied. The Settings button acts as if the user allowed it there. */
export default function createScenario() {
  return createPreview({
    projects: [buildDemoProject()],
    midiSettings: { ...CONNECTED_MIDI_SETTINGS, networkAccess: 'denied' },
    initialPath: '/project/demo/midi',
    configure({ lifecycle, localNetwork }) {
      localNetwork.setDecision('denied');
      localNetwork.openSystemSettings = () => {
        lifecycle.enterBackground();
        localNetwork.setDecision('granted');
        lifecycle.enterForeground();
      };
    },
  });
}
