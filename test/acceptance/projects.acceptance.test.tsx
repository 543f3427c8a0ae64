import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

import { addTracks, createProject } from './userFlows';

function countTracks() {
  return screen.getAllByLabelText(/^Mute /).length;
}

it('check 1: a fresh install lists no projects', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Create project' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^Actions for/ })).toHaveLength(0);
});

it('check 1: "Create project" makes one 16-step 4/4 pattern with one track', async () => {
  await renderApp();

  await pressButton('Create project');

  expect(screen.getAllByLabelText(/^Pattern \d, empty$/)).toHaveLength(7);
  expect(screen.getByText('4/4 · 1/16 · 16 steps')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Kick, step \d+, off$/)).toHaveLength(16);
  expect(countTracks()).toBe(1);
});

it('check 2: "+" is disabled at 16 tracks and adds no 17th', async () => {
  await createProject();
  await addTracks(15);

  await pressButton('Add track');

  expect(screen.getByLabelText('Add track')).toBeDisabled();
  expect(screen.getByText('A pattern holds up to 16 tracks.')).toBeOnTheScreen();
  expect(countTracks()).toBe(16);
});
