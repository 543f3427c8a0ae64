import { act } from '@testing-library/react-native';

import { receiveMessages } from '../midiInput';
import { listHitNotes } from '../playback';
import { pickOption, pressButton } from '../userActions';

import { addTracks, createProject, playBars } from './userFlows';

/** A controller sends value 127 when its button is pressed, and 0 when it is released. */
const CC_20_PRESS = ['B0 14 7F', 'B0 14 00'];

/** Creates three tracks that play notes 36, 38 and 42, and learns CC 20 as the mute of track 3. */
async function createProjectWithBinding() {
  const app = await createProject();
  await addTracks(2);
  await pressButton('Kick, step 1, off');
  await pressButton('Snare, step 2, off');
  await pressButton('Closed Hat, step 3, off');
  await pressButton('MIDI');
  await pickOption('Input, None', 'Launch Control, Hardware');
  await pressButton('Mute track, 0 of 16');
  await pressButton('Learn track 3, Closed Hat');
  act(() => receiveMessages(app.services, ...CC_20_PRESS));
  await pressButton('Back');
  await pressButton('Back');
  return app;
}

it('check 11: CC 20 mutes track 3', async () => {
  const { services, events } = await createProjectWithBinding();

  act(() => receiveMessages(services, ...CC_20_PRESS));
  await playBars(1);

  expect(listHitNotes(events)).toEqual([36, 38]);
});

it('check 11: CC 20 unmutes a muted track 3', async () => {
  const { services, events } = await createProjectWithBinding();
  await pressButton('Mute Closed Hat');

  act(() => receiveMessages(services, ...CC_20_PRESS));
  await playBars(1);

  expect(listHitNotes(events)).toEqual([36, 38, 42]);
});
