import { buildDemoProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { createPreview } from '../preview/createPreview';

/**
 * The app is told that it is in the background for as long as it plays. CC 18 to 20 still mute
 * tracks 1 to 3, and each such edit is saved at once.
 */
export default function createScenario() {
  return createPreview({
    projects: [buildDemoProject()],
    midiSettings: CONNECTED_MIDI_SETTINGS,
    initialPath: '/project/demo',
    configure({ lifecycle, transport }) {
      let wasPlaying = false;
      transport.onPositionUpdate(() => {
        const { isPlaying } = transport.getPosition();
        if (isPlaying && !wasPlaying) lifecycle.enterBackground();
        if (!isPlaying && wasPlaying) lifecycle.enterForeground();
        wasPlaying = isPlaying;
      });
    },
  });
}
