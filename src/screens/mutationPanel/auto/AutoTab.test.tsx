import { screen } from '@testing-library/react-native';

import { readSavedTrack, renderMutationPanel } from '@/test/mutationPanel';
import { advanceTime } from '@/test/renderApp';
import { pressButton, pressControl } from '@/test/userActions';

const BAR_MS = 2000;

/** Evolve with style Add gains two hits per bar, which tells the generations apart. */
function renderAuto(mode) {
  const mutation = { style: 'add', auto: { mode, intervalBarCount: 1 } };
  return renderMutationPanel('Auto', { tracks: [{ hits: 'x', mutation }] });
}

/** Plays to the middle of the fifth bar. */
async function playFiveGenerations() {
  await pressButton('Play');
  await advanceTime(4.5 * BAR_MS);
}

function listGenerationLabels() {
  return screen
    .getAllByRole('switch', { name: /^Hold variation/ })
    .map((card) => card.props.accessibilityLabel.replace('Hold variation, ', ''));
}

it.each([
  ['Mode, Vary', { mode: 'vary' }],
  ['Every, 4 bars', { intervalBarCount: 4 }],
])('saves the choice of %s', async (optionName, expected) => {
  const { services } = await renderAuto('off');

  await pressControl('radio', optionName);

  expect((await readSavedTrack(services)).mutation.auto).toMatchObject(expected);
});

it('saves the options', async () => {
  const { services } = await renderAuto('off');
  await pressButton('Options');
  await pressControl('radio', 'Changes, Both');
  await pressControl('radio', 'Evolve returns every, 16 variations');

  await pressButton('Save');

  const { auto } = (await readSavedTrack(services)).mutation;
  expect(auto).toMatchObject({ scope: 'both', cycleLength: 16 });
});

it.each([
  ['off', 'No variations yet. Choose Vary or Evolve, then play.'],
  ['vary', 'No variations yet. Play to hear some.'],
])('explains Keep variation before Play in mode %s', async (mode, expectedReason) => {
  await renderAuto(mode);

  await pressButton('Keep variation');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedReason);
});

it('lists the last four generations', async () => {
  await renderAuto('evolve');

  await playFiveGenerations();

  expect(listGenerationLabels()).toEqual([
    '3 back, 3 hits',
    '2 back, 5 hits',
    '1 back, 7 hits',
    'Now, 9 hits',
  ]);
});

it('says what to do with the generations after Stop', async () => {
  await renderAuto('evolve');
  await playFiveGenerations();

  await pressButton('Stop');

  expect(screen.getByText('Not playing. Keep one of these, or play for more.')).toBeOnTheScreen();
});

it('keeps a held generation listed', async () => {
  await renderAuto('evolve');
  await playFiveGenerations();

  await pressControl('switch', /3 back/);
  await advanceTime(2 * BAR_MS);

  expect(screen.getByRole('switch', { name: /3 back, 3 hits/ })).toBeChecked();
});

it('writes the held generation into the steps', async () => {
  const { services } = await renderAuto('evolve');
  await playFiveGenerations();
  await pressControl('switch', /2 back/);

  await pressButton('Keep variation');

  const { steps } = await readSavedTrack(services);
  expect(steps.filter((step) => step.on)).toHaveLength(5);
});
