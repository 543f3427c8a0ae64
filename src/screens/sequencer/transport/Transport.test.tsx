import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, LANDSCAPE, renderProject, setLayoutSize } from '@/test/renderApp';
import { getNoteOnTimesMs } from '@/test/sentEvents';
import { pressButton, pressControl, readSavedProject } from '@/test/userActions';

describe('tempo', () => {
  async function enterTempo(text) {
    await pressControl('adjustable', 'Tempo');
    fireEvent.changeText(screen.getByLabelText('BPM'), text);
    await pressButton('Set tempo');
  }

  it('plays at an entered tempo', async () => {
    const { events } = await renderProject({ tracks: [{ hits: 'x...x' }] });

    await enterTempo('100');
    await pressButton('Play');
    await advanceTime(1000);

    expect(getNoteOnTimesMs(events)).toEqual([0, 600]);
  });

  it('explains a tempo that is out of range', async () => {
    await renderProject();

    await enterTempo('400');

    expect(screen.getByText('Enter a tempo from 20 to 300 BPM.')).toBeOnTheScreen();
  });

  it('enters a tapped tempo', async () => {
    await renderProject();
    await pressControl('adjustable', 'Tempo');

    await pressButton('Tap tempo');
    await advanceTime(750);
    await pressButton('Tap tempo');

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('80');
  });
});

describe('Fill', () => {
  it('plays fill steps only while it is held', async () => {
    const { events } = await renderProject({
      tracks: [{ length: 4, steps: { 0: { on: true, condition: 'fill' } } }],
    });

    fireEvent(screen.getByLabelText('Fill'), 'pressIn');
    await pressButton('Play');
    await advanceTime(700);
    fireEvent(screen.getByLabelText('Fill'), 'pressOut');
    await advanceTime(1000);

    expect(getNoteOnTimesMs(events)).toEqual([0, 500]);
  });

  it('stays on after a VoiceOver double tap', async () => {
    await renderProject();

    fireEvent(screen.getByLabelText('Fill'), 'accessibilityTap');

    expect(screen.getByLabelText('Fill')).toBeSelected();
  });

  it('ends when a rotation replaces the held button', async () => {
    await renderProject();
    fireEvent(screen.getByLabelText('Fill'), 'pressIn');

    setLayoutSize(screen.getByTestId('app-root'), LANDSCAPE);

    expect(screen.getByLabelText('Fill')).not.toBeSelected();
  });
});

describe('waiting state', () => {
  it('does not appear on an ordinary Play', async () => {
    await renderProject();

    await pressButton('Play');

    expect(screen.queryByText('Waiting…')).toBeNull();
  });

  it('appears while the clock holds back the first step', async () => {
    const { services } = await renderProject();
    jest.spyOn(services.core, 'advanceTime').mockImplementation();

    await pressButton('Play');
    await advanceTime(500);

    expect(screen.getByText('Waiting…')).toBeOnTheScreen();
  });
});

it('saves the layout', async () => {
  const { services } = await renderProject();

  await pressButton('Comfort layout');

  expect((await readSavedProject(services)).layout).toBe('comfort');
});

it('saves instant switch', async () => {
  const { services } = await renderProject();

  await pressControl('switch', 'Instant switch');

  expect((await readSavedProject(services)).instantSwitch).toBe(true);
});
