import { screen } from '@testing-library/react-native';

import { readSavedTrack, renderMutationPanel } from '@/test/mutationPanel';
import { performAccessibilityAction, pressButton, pressControl } from '@/test/userActions';

const CUTOFF_LOCK = { steps: { 0: { ccLocks: [{ cc: 74, value: 100 }] } } };
const CUTOFF_LANE = { mutation: { ccLanes: [{ cc: 74 }] } };
const FOUR_LANES = { mutation: { ccLanes: [{ cc: 1 }, { cc: 2 }, { cc: 3 }, { cc: 4 }] } };

function renderModulation(track = {}) {
  return renderMutationPanel('Modulation', { tracks: [{ hits: 'x', ...track }] });
}

async function openCutoffOptions() {
  await pressControl('radio', 'CC 74, on');
  await pressButton('CC 74 lane options, 0 to 127');
}

it('enables the selected target', async () => {
  await renderModulation();
  await pressControl('radio', 'Ratchet, off');

  await pressControl('switch', 'Mutate Ratchet');

  expect(screen.getByRole('radio', { name: 'Ratchet, on' })).toBeChecked();
});

it('gives each target its own depth', async () => {
  const { services } = await renderModulation();
  await pressControl('radio', 'Ratchet, off');

  await performAccessibilityAction(screen.getByLabelText('Ratchet depth'), 'increment');

  const { targets } = (await readSavedTrack(services)).mutation;
  expect(targets).toMatchObject({ ratchet: { depth: 34 }, velocity: { depth: 30 } });
});

it('says so when no target is enabled', async () => {
  await renderModulation();

  await pressControl('switch', 'Mutate Velocity');

  expect(screen.getByText(/^No target is on/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mutate modulation' })).toBeDisabled();
});

it('falls back to Velocity after a switch to a pattern without the selected lane', async () => {
  const patterns = [{ tracks: [CUTOFF_LANE] }, {}];
  await renderMutationPanel('Modulation', { patterns });
  await pressControl('radio', 'CC 74, on');

  await pressButton('Pattern 2');

  expect(screen.getByRole('radio', { name: 'Velocity, on' })).toBeChecked();
});

describe('CC lanes', () => {
  it('adds and selects the picked CC number', async () => {
    await renderModulation();
    await pressButton('Add CC');

    await pressControl('radio', '74, Cutoff');

    expect(screen.getByRole('radio', { name: 'CC 74, on' })).toBeChecked();
  });

  it('makes a lane of a locked CC number', async () => {
    const { services } = await renderModulation(CUTOFF_LOCK);
    await pressControl('radio', 'CC 74, off');

    await pressControl('switch', 'Mutate CC 74');

    const { ccLanes } = (await readSavedTrack(services)).mutation;
    expect(ccLanes).toMatchObject([{ cc: 74, enabled: true }]);
  });

  it.each([
    ['button', 'Add CC'],
    ['switch', 'Mutate CC 74'],
  ])('explains the limit on the %s "%s"', async (role, name) => {
    await renderModulation({ ...CUTOFF_LOCK, ...FOUR_LANES });
    await pressControl('radio', 'CC 74, off');

    await pressControl(role, name);

    expect(screen.getByRole('alert')).toHaveTextContent('A track holds up to 4 CC lanes.');
  });

  it('saves the range of a lane', async () => {
    const { services } = await renderModulation(CUTOFF_LANE);
    await openCutoffOptions();
    await performAccessibilityAction(screen.getByLabelText('CC 74 minimum'), 'increment');
    await performAccessibilityAction(screen.getByLabelText('CC 74 maximum'), 'decrement');

    await pressButton('Save');

    const { ccLanes } = (await readSavedTrack(services)).mutation;
    expect(ccLanes).toMatchObject([{ min: 6, max: 121 }]);
  });

  it('still offers the locks of a removed lane', async () => {
    await renderModulation({ ...CUTOFF_LOCK, ...CUTOFF_LANE });
    await openCutoffOptions();

    await pressButton('Remove lane');

    expect(screen.getByRole('radio', { name: 'CC 74, off' })).toBeChecked();
  });

  it('erases the locks of a CC number after asking', async () => {
    const { services } = await renderModulation(CUTOFF_LOCK);
    await pressControl('radio', 'CC 74, off');
    await pressButton('Erase CC 74');

    await pressButton('Erase');

    expect((await readSavedTrack(services)).steps[0].ccLocks).toEqual([]);
  });
});
