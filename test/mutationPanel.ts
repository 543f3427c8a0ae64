import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderProject } from './renderApp';
import { pressControl, readSavedProject } from './userActions';

/** Opens `buildProject(spec)` in the Sequencer, with the mutation panel on the tab `tabName`. */
export async function renderMutationPanel(tabName, spec, options = {}) {
  const app = await renderProject(spec, options);
  fireEvent.press(screen.getByLabelText('Mutate'));
  await advanceTime(0);
  await pressControl('radio', `Mutation, ${tabName}`);
  return app;
}

/** Waits for the autosave and returns the first track of the first pattern. */
export async function readSavedTrack(services) {
  return (await readSavedProject(services)).patterns[0].tracks[0];
}
