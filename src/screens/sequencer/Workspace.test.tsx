import { screen } from '@testing-library/react-native';

import { advanceTime, renderProject } from '@/test/renderApp';
import { pressButton, pressControl, selectMenuItem } from '@/test/userActions';

const SMALLEST_WINDOW = { width: 375, height: 240 };

function listMarkedCells(text) {
  return screen.queryAllByRole('button', { value: { text } });
}

async function openPanel(spec) {
  await renderProject(spec);
  await pressButton('Mutate');
}

describe('selection', () => {
  it('follows a tapped name', async () => {
    await openPanel({ tracks: [{}, {}] });

    await pressButton('Select Snare');

    expect(screen.getByRole('heading', { name: 'Snare' })).toBeOnTheScreen();
  });

  it.each([
    { tracks: [{}, { name: 'Same index' }, {}], expectedName: 'Same index' },
    { tracks: [{ name: 'Last track' }], expectedName: 'Last track' },
  ])('moves to "$expectedName" on a pattern switch', async ({ tracks, expectedName }) => {
    await openPanel({ patterns: [{ tracks: [{}, {}] }, { tracks }] });
    await pressButton('Select Snare');

    await pressButton('Pattern 2');

    expect(screen.getByLabelText(`Select ${expectedName}`)).toBeSelected();
  });
});

describe('pin mode', () => {
  it('pins a tapped step instead of toggling it', async () => {
    await openPanel();
    await pressControl('switch', 'Pin steps');

    await pressButton('Kick, step 2, off');

    expect(screen.getByLabelText('Kick, step 2, off')).toHaveAccessibilityValue({ text: 'pinned' });
  });

  it('ends when the panel closes', async () => {
    await openPanel();
    await pressControl('switch', 'Pin steps');

    await pressButton('Mutate');
    await pressButton('Kick, step 2, off');

    expect(screen.getByLabelText('Kick, step 2, on, velocity 100')).toBeOnTheScreen();
  });
});

describe('marks', () => {
  it.each([
    { style: 'add', mark: 'added' },
    { style: 'thin', mark: 'removed' },
  ])('shows the hits $mark since the baseline', async ({ style, mark }) => {
    await openPanel({ tracks: [{ hits: 'x.x.x.x.', mutation: { style } }] });

    await pressButton('Mutate track');

    expect(listMarkedCells(mark)).toHaveLength(2);
  });

  it('hides the changes since the baseline when the panel closes', async () => {
    await openPanel({ tracks: [{ hits: 'x', mutation: { style: 'add' } }] });
    await pressButton('Mutate track');

    await pressButton('Mutate');

    expect(listMarkedCells('added')).toHaveLength(0);
  });

  it('shows the hits that a generation adds while the panel is closed', async () => {
    const mutation = { style: 'add', auto: { mode: 'vary', intervalBarCount: 1 } };
    await renderProject({ tracks: [{ hits: 'x', mutation }] });

    await pressButton('Play');
    await advanceTime(2100);

    expect(listMarkedCells('added')).toHaveLength(2);
  });
});

describe('a panel that covers the grid', () => {
  beforeEach(async () => {
    await renderProject({ tracks: [{}, {}] }, { size: SMALLEST_WINDOW });
    await selectMenuItem('More', 'Mutate');
  });

  it('hides the cells', () => {
    expect(screen.queryByLabelText('Kick, step 1, off')).toBeNull();
  });

  it('uncovers the cells during pin mode', async () => {
    await pressControl('switch', 'Pin steps');

    expect(screen.getByLabelText('Kick, step 1, off')).toBeOnTheScreen();
  });

  it('changes its track through the menu', async () => {
    await selectMenuItem('More', 'Select track');
    await pressControl('radio', 'Snare');

    expect(screen.getByRole('heading', { name: 'Snare' })).toBeOnTheScreen();
  });
});
