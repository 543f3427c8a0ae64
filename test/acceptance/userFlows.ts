import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../renderApp';
import { performAccessibilityAction, playProject, pressButton, pressControl } from '../userActions';

/** A bar of a new project: 16 steps with divider 1/16 at 120 BPM. */
const BAR_MS = 2000;

/** Longer than the dispatcher's look-ahead and shorter than a step. */
const STOP_MARGIN_MS = 50;

/** Launches a fresh install, creates a project, selects an output and returns to the Sequencer. */
export async function createProject(renderOptions = {}) {
  const app = await renderApp(renderOptions);
  await pressButton('Create project');
  await pressButton('MIDI');
  await pressControl('checkbox', 'TR-8S, Hardware');
  await pressButton('Back');
  return app;
}

export async function addTracks(trackCount) {
  for (let index = 0; index < trackCount; index++) {
    // A query by role is slow on a grid of this size.
    fireEvent.press(screen.getByLabelText('Add track'));
    await advanceTime(0);
  }
}

/** Turns on the cell named `cellName`, such as "Kick, step 1", and long-presses it. */
export async function addHitAndOpenEditor(cellName) {
  await pressButton(`${cellName}, off`);
  fireEvent(screen.getByLabelText(`${cellName}, on, velocity 100`), 'longPress');
  await advanceTime(0);
}

/** Moves a slider by VoiceOver swipes. `actionName` is `increment` or `decrement`. */
export async function swipeSlider(label, actionName, swipeCount) {
  for (let index = 0; index < swipeCount; index++) {
    await performAccessibilityAction(screen.getByLabelText(label), actionName);
  }
}

/** Presses Play, and presses Stop during the last step of bar `barCount`. */
export async function playBars(barCount) {
  await playProject(barCount * BAR_MS - STOP_MARGIN_MS);
  await pressButton('Stop');
}
