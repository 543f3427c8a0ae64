import { getProjectKey } from '@/src/storage/projectRepository';

import { buildDemoLibrary } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/** A filled project list, with one damaged project and one from a newer version. */
export default function createScenario() {
  return createPreview({
    projects: buildDemoLibrary(),
    midiSettings: CONNECTED_MIDI_SETTINGS,
    configure({ storage }) {
      storage.values.set(getProjectKey('damaged'), '{"version":1,"name":"Warehouse"}');
      storage.values.set(getProjectKey('newer'), '{"version":2,"name":"Next Year"}');
    },
  });
}
