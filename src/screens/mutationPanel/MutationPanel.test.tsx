import { screen } from '@testing-library/react-native';

import { readSavedTrack, renderMutationPanel } from '@/test/mutationPanel';
import { LANDSCAPE } from '@/test/renderApp';
import { performAccessibilityAction, pressButton, pressControl } from '@/test/userActions';

const KICK = { hits: 'x...x...x...x...', mutation: { style: 'add' } };

function renderTriggers(track = {}, options = {}) {
  return renderMutationPanel('Triggers', { tracks: [{ ...KICK, ...track }] }, options);
}

async function countSavedHits(services) {
  return (await readSavedTrack(services)).steps.filter((step) => step.on).length;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('states the change count for the amount', async () => {
  await renderTriggers({ randomizer: { mutateAmount: 21 } });

  await performAccessibilityAction(screen.getByLabelText('Mutation amount'), 'increment');

  expect(screen.getByText('Changes 4 of 16 steps.')).toBeOnTheScreen();
});

it('mutates in the chosen style', async () => {
  const { services } = await renderTriggers();
  await pressControl('radio', 'Style, Thin');

  await pressButton('Mutate track');

  expect(await countSavedHits(services)).toBe(2);
});

it('plays a haptic on mutate', async () => {
  const { services } = await renderTriggers();
  const playImpact = jest.spyOn(services.haptics, 'playImpact');

  await pressButton('Mutate track');

  expect(playImpact).toHaveBeenCalledTimes(1);
});

it('says why a locked track cannot change', async () => {
  await renderTriggers();

  await pressControl('switch', 'Lock Kick');

  expect(screen.getByText('This track is locked. Unlock it to mutate it.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mutate track' })).toBeDisabled();
});

it.each([
  ['Revert', /Nothing to revert/],
  ['Keep', /Nothing to keep/],
])('explains %s before the first mutation', async (name, expectedReason) => {
  await renderTriggers();

  await pressButton(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedReason);
});

it('reverts several mutations at once', async () => {
  const { services } = await renderTriggers();
  await pressButton('Mutate track');
  await pressButton('Mutate track');

  await pressButton('Revert');

  expect(await countSavedHits(services)).toBe(4);
});

it('reverts to the kept steps', async () => {
  const { services } = await renderTriggers();
  await pressButton('Mutate track');
  await pressButton('Keep');
  await pressButton('Mutate track');

  await pressButton('Revert');

  expect(await countSavedHits(services)).toBe(6);
});

it('says what pin mode does', async () => {
  await renderTriggers();

  await pressControl('switch', 'Pin steps');

  expect(screen.getByText('Tap steps to pin')).toBeOnTheScreen();
});

it('counts the pinned steps', async () => {
  await renderTriggers({ steps: { 0: { pinned: true }, 5: { pinned: true } } });

  expect(screen.getByText('2 steps pinned')).toBeOnTheScreen();
});

it('closes by its own button beside the grid', async () => {
  await renderTriggers({}, { size: LANDSCAPE });

  await pressButton('Close mutation panel');

  expect(screen.queryByRole('button', { name: 'Mutate track' })).toBeNull();
});
