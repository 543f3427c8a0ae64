import { screen } from '@testing-library/react-native';

import { advanceTime, LANDSCAPE, PORTRAIT, renderProject } from '@/test/renderApp';
import {
  performAccessibilityAction,
  pressButton,
  pressControl,
  readSavedProject,
} from '@/test/userActions';

const KICK = { hits: 'x', randomizer: { density: 25 } };
const SNARE = { hits: '....x.......x', randomizer: { density: 50 }, mutation: { style: 'add' } };

function renderRandomizer(spec = { tracks: [KICK, SNARE] }, { trackId = 'track-1-1', size } = {}) {
  return renderProject(spec, { route: `/randomizer?trackId=${trackId}`, size });
}

function listTrackLabels() {
  return screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel);
}

async function readSavedTracks(services) {
  return (await readSavedProject(services)).patterns[0].tracks;
}

it('starts with the given track selected', async () => {
  await renderRandomizer();

  expect(screen.getByRole('radio', { name: 'Snare, 2 hits' })).toBeChecked();
});

it.each([PORTRAIT, LANDSCAPE, { width: 375, height: 240 }])(
  'randomizes each track to its density at $width x $height',
  async (size) => {
    await renderRandomizer({ tracks: [KICK, SNARE] }, { size });

    await pressButton('Randomize pattern');

    expect(listTrackLabels()).toEqual(['Kick, 4 hits', 'Snare, 8 hits']);
  },
);

it('skips a locked track', async () => {
  await renderRandomizer();
  await pressControl('switch', 'Lock Kick');

  await pressButton('Randomize pattern');

  expect(listTrackLabels()).toEqual(['Kick, 1 hit', 'Snare, 8 hits']);
});

it('says why it cannot randomize when every track is locked', async () => {
  await renderRandomizer({ tracks: [{ randomLocked: true }, { randomLocked: true }] });

  await pressButton('Randomize pattern');

  expect(screen.getByRole('alert')).toHaveTextContent(/Every track is locked/);
});

it('says so when randomizing changes nothing', async () => {
  const randomizer = { density: 0, velMin: 100, velMax: 100 };
  await renderRandomizer({ tracks: [{ randomLocked: true }, { randomizer }] });

  await pressButton('Randomize pattern');

  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing changed/);
});

it('undoes a randomization', async () => {
  await renderRandomizer();
  await pressButton('Randomize pattern');

  await pressButton('Undo');

  expect(listTrackLabels()).toEqual(['Kick, 1 hit', 'Snare, 2 hits']);
});

it('mutates only the selected track', async () => {
  await renderRandomizer();

  await pressButton('Mutate track');

  expect(listTrackLabels()).toEqual(['Kick, 1 hit', 'Snare, 4 hits']);
});

it('mutates the velocities of the selected track', async () => {
  const { services } = await renderRandomizer();

  await pressButton('Mutate modulation');

  const [, snare] = await readSavedTracks(services);
  expect([snare.steps[4].velocity, snare.steps[12].velocity]).not.toEqual([100, 100]);
});

it.each([
  ['Density', { density: 21 }],
  ['Velocity minimum', { velMin: 54 }],
  ['Velocity maximum', { velMax: 114 }],
  ['Probability minimum', { probMin: 66 }],
  ['Probability maximum', { probMax: 96 }],
  ['Mutation amount', { mutateAmount: 11 }],
])('saves "%s" on the track that was tapped', async (name, expectedSettings) => {
  const { services } = await renderRandomizer();
  await pressControl('radio', 'Kick, 1 hit');

  await performAccessibilityAction(screen.getByRole('adjustable', { name }), 'decrement');

  const [kick] = await readSavedTracks(services);
  expect(kick.randomizer).toMatchObject(expectedSettings);
});

it('saves the ratchet limit', async () => {
  const { services } = await renderRandomizer();

  await pressButton('Increase ratchets');

  const [, snare] = await readSavedTracks(services);
  expect(snare.randomizer.ratchetMax).toBe(3);
});

it('stays on its pattern while another one plays', async () => {
  const patterns = [{ tracks: [KICK, SNARE] }, { tracks: [{ hits: 'xxx' }] }];
  await renderRandomizer({ patterns }, { trackId: 'track-2-0' });

  await pressButton('Play');
  await advanceTime(500);

  expect(listTrackLabels()).toEqual(['Kick, 3 hits']);
});

it('says so when its track is missing', async () => {
  await renderRandomizer({}, { trackId: 'missing' });

  expect(screen.getByText('Track deleted')).toBeOnTheScreen();
});
