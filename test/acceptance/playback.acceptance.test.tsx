import { screen } from '@testing-library/react-native';

import { advanceTime } from '../renderApp';
import { getNoteOnTimesMs } from '../sentEvents';
import { pickOption, playProject, pressButton, selectMenuItem } from '../userActions';

import { addTracks, createProject, playBars } from './userFlows';

const KICK_NOTE = 36;
const SNARE_NOTE = 38;

/** The monitor mounts only the rows that fit in the window. */
const TALL_WINDOW = { width: 393, height: 2000 };

it('check 3: the monitor shows a 16-step track once and a 3-step track six times', async () => {
  await createProject({ size: TALL_WINDOW });
  await addTracks(1);
  await pressButton('Snare settings');
  await pickOption('Length, 16', '3');
  await pressButton('Back');
  await pressButton('Kick, step 1, off');
  await pressButton('Snare, step 1, off');

  await playBars(1);
  await selectMenuItem('More', 'MIDI monitor');

  expect(screen.getAllByRole('listitem', { name: /^Note on, C2, .*99 24 64$/ })).toHaveLength(1);
  expect(screen.getAllByRole('listitem', { name: /^Note on, D2, .*99 26 64$/ })).toHaveLength(6);
});

it('check 8: a slot tapped mid-bar starts at the next bar boundary', async () => {
  const { events } = await createProject();
  await pressButton('Kick, step 1, off');
  await pressButton('Kick, step 16, off');
  await pressButton('Pattern 2, empty');
  await addTracks(1);
  await pressButton('Snare, step 1, off');
  await pressButton('Pattern 1');
  await playProject(1000);

  await pressButton('Pattern 2');
  await advanceTime(1500);

  expect(getNoteOnTimesMs(events, KICK_NOTE)).toEqual([0, 1875]);
  expect(getNoteOnTimesMs(events, SNARE_NOTE)).toEqual([2000]);
});
