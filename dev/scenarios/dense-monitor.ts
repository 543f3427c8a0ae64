import { MAX_TRACK_COUNT } from '@/src/project/limits';

import { buildProject } from '../fixtures/buildProject';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

const TRACKS = Array.from({ length: MAX_TRACK_COUNT }, () => ({
  length: 1,
  steps: { 0: { on: true, ratchet: 8 } },
}));

/** The monitor on the densest pattern: 16 tracks of eightfold ratchets at 300 BPM in 1/32T. */
export default function createScenario() {
  return createPreview({
    projects: [buildProject({ tempo: 300, patterns: [{ clockDivider: '1/32T', tracks: TRACKS }] })],
    midiSettings: CONNECTED_MIDI_SETTINGS,
    initialPath: '/project/project/monitor',
  });
}
