import { screen } from '@testing-library/react-native';

import { renderPluginScreen } from '@/test/renderPluginScreen';
import { pressButton } from '@/test/userActions';

import { SequencerScreen } from './SequencerScreen';

beforeEach(() => renderPluginScreen(<SequencerScreen />));

it.each(['Back', 'Play', 'Choose'])('has no %s button', (name) => {
  expect(screen.queryByRole('button', { name })).toBeNull();
});

it('has no Rename item', async () => {
  await pressButton('More');

  expect(screen.queryByRole('menuitem', { name: 'Rename' })).toBeNull();
});

it('explains why the tempo is read-only', async () => {
  await pressButton('Tempo');

  expect(screen.getByText('The host sets the tempo. Change it there.')).toBeOnTheScreen();
});
