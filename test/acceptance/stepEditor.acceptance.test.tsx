import { formatEvents, getNoteOnTimesMs } from '../sentEvents';
import { pickOption, pressButton, pressControl } from '../userActions';

import { addHitAndOpenEditor, createProject, playBars, swipeSlider } from './userFlows';

it('check 4: a step with probability 0 never fires in 8 bars', async () => {
  const { events } = await createProject();
  // Step 1 keeps probability 100, which shows that all 8 bars play.
  await pressButton('Kick, step 1, off');
  await addHitAndOpenEditor('Kick, step 5');
  // 100 − 25 × 4 = 0
  await swipeSlider('Probability', 'decrement', 25);
  await pressButton('Close step editor');

  await playBars(8);

  expect(getNoteOnTimesMs(events)).toEqual([0, 2000, 4000, 6000, 8000, 10000, 12000, 14000]);
});

it('check 5: ratchet 4 sends four evenly spaced note-ons inside one step', async () => {
  const { events } = await createProject();
  await addHitAndOpenEditor('Kick, step 1');
  await pressControl('radio', 'Ratchet, 4');
  await pressButton('Close step editor');

  await playBars(1);

  expect(getNoteOnTimesMs(events)).toEqual([0, 31.25, 62.5, 93.75]);
});

it('check 6: condition 1:2 fires on loops 1 and 3 of 4', async () => {
  const { events } = await createProject();
  // Step 1 has no condition, so it marks the start of each loop.
  await pressButton('Kick, step 1, off');
  await addHitAndOpenEditor('Kick, step 5');
  await pressControl('radio', 'Condition, 1:2');
  await pressButton('Close step editor');

  await playBars(4);

  expect(getNoteOnTimesMs(events)).toEqual([0, 500, 2000, 4000, 4500, 6000]);
});

// A new track sends on channel 10.
it('check 7: a lock of CC 74 = 100 on channel 10 sends B9 4A 64 before the note', async () => {
  const { events } = await createProject();
  await addHitAndOpenEditor('Kick, step 1');
  await pickOption('Add CC lock', '74, Cutoff');
  // 64 + 6 × 6 = 100
  await swipeSlider('CC 74 value', 'increment', 6);
  await pressButton('Close step editor');

  await playBars(1);

  expect(formatEvents(events)).toEqual(['B9 4A 64', '99 24 64', '89 24 00']);
});

// A new track is in octave 3.
it('check 12: degree 3 of D minor in octave 3 sends note 53', async () => {
  const { events } = await createProject();
  await pressButton('Kick settings');
  await pressControl('switch', 'Scale mode');
  await pickOption('Root, C', 'D');
  await pickOption('Scale, Major', 'Minor');
  await pressButton('Back');
  await addHitAndOpenEditor('Kick, D3, step 1');

  await pickOption('Scale degree, 1, D3', /^3,/);
  await pressButton('Close step editor');
  await playBars(1);

  expect(formatEvents(events)).toEqual(['99 35 64', '89 35 00']);
});
