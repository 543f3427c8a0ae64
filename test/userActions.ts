import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredProject } from './library';
import { advanceTime } from './renderApp';

/** Taps the control with `role` and the accessible `name`. No simulated time passes. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function selectMenuItem(menuName, itemName) {
  await pressButton(menuName);
  await pressControl('menuitem', itemName);
}

/** Opens a picker from the button `buttonName` and chooses an option. */
export async function pickOption(buttonName, optionName) {
  await pressButton(buttonName);
  await pressControl('radio', optionName);
}

/** Presses Play and lets `durationMs` pass. Playback continues afterwards. */
export async function playProject(durationMs) {
  await pressButton('Play');
  await advanceTime(durationMs);
}

/** Types `name` into the open name dialog and confirms it. */
export async function submitName(name, confirmLabel) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton(confirmLabel);
}

/** Performs a VoiceOver action, such as `increment` on a slider. */
export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** Waits for the autosave and returns the stored document. */
export async function readSavedProject(services, projectId = 'project') {
  await advanceTime(1000);
  return readStoredProject(services.storage, projectId);
}
