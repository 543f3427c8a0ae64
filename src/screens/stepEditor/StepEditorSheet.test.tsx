import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderProject } from '@/test/renderApp';
import { formatEvents, getNoteOnTimesMs } from '@/test/sentEvents';
import {
  performAccessibilityAction,
  playProject,
  pressButton,
  pressControl,
  readSavedProject,
} from '@/test/userActions';

const CUTOFF_LOCK = { cc: 74, value: 100 };
const PAN_LOCK = { cc: 10, value: 32 };
const D_MINOR = { noteMode: 'scale', scaleRoot: 2, scaleType: 'minor' };

/** Opens step 1 of a kick track, which is a hit unless `step` says otherwise. */
async function openStepEditor(step = {}, track = {}) {
  const app = await renderProject({ tracks: [{ hits: 'x', steps: { 0: step }, ...track }] });
  // A scale track has one cell per pitch.
  fireEvent(screen.getAllByLabelText(/, step 1,/)[0], 'longPress');
  await advanceTime(0);
  return app;
}

async function readSavedSteps(services) {
  return (await readSavedProject(services)).patterns[0].tracks[0].steps;
}

it('closes from its button', async () => {
  await openStepEditor();

  await pressButton('Close step editor');

  expect(screen.queryByLabelText('Step editor')).not.toBeOnTheScreen();
});

it('edits the next step', async () => {
  const { events } = await openStepEditor();
  await pressButton('Next step');

  await pressControl('switch', 'Trigger');
  await playProject(500);

  expect(getNoteOnTimesMs(events)).toEqual([0, 125]);
});

it('wraps from the first step to the end of the track', async () => {
  await openStepEditor({}, { length: 5 });

  await pressButton('Previous step');

  expect(screen.getByRole('heading', { name: 'Step 5' })).toBeOnTheScreen();
});

it('pins the step', async () => {
  const { services } = await openStepEditor();

  await pressControl('switch', 'Pin step');

  expect((await readSavedSteps(services))[0].pinned).toBe(true);
});

it.each([
  ['Velocity', { velocity: 94 }],
  ['Probability', { probability: 96 }],
  ['CC 74 value', { ccLocks: [{ cc: 74, value: 94 }] }],
])('saves the %s slider', async (label, expectedFields) => {
  const { services } = await openStepEditor({ ccLocks: [CUTOFF_LOCK] });

  await performAccessibilityAction(screen.getByLabelText(label), 'decrement');

  expect((await readSavedSteps(services))[0]).toMatchObject(expectedFields);
});

it('applies a ratchet during playback', async () => {
  const { events } = await openStepEditor({}, { length: 4 });
  await playProject(250);

  await pressControl('radio', 'Ratchet, 2');
  await advanceTime(500);

  expect(getNoteOnTimesMs(events)).toEqual([0, 500, 562.5]);
});

it('applies a condition', async () => {
  const { events } = await openStepEditor({}, { length: 2 });

  await pressControl('radio', 'Condition, 1:2');
  await playProject(900);

  expect(getNoteOnTimesMs(events)).toEqual([0, 500]);
});

it('pins a step that is edited while its track mutates automatically', async () => {
  const { services } = await openStepEditor({}, { mutation: { auto: { mode: 'vary' } } });
  await playProject(100);

  await pressControl('radio', 'Ratchet, 2');

  expect((await readSavedSteps(services))[0]).toMatchObject({ on: true, ratchet: 2, pinned: true });
});

it('clears the locks and keeps the trigger', async () => {
  const { events } = await openStepEditor({ velocity: 20, ratchet: 4, ccLocks: [CUTOFF_LOCK] });

  await pressButton('Clear locks');
  await playProject(200);

  expect(formatEvents(events)).toEqual(['99 24 64', '89 24 00']);
});

describe('scale degree', () => {
  it('is absent on a drum track', async () => {
    await openStepEditor();

    expect(screen.queryByLabelText(/^Scale degree/)).not.toBeOnTheScreen();
  });

  it('plays the picked degree', async () => {
    const { events } = await openStepEditor({}, D_MINOR);
    await pressButton('Scale degree, 1, D3');

    await pressControl('radio', '3, F3');
    await playProject(50);

    expect(formatEvents(events)).toEqual(['99 35 64']);
  });

  it('flags a degree above note 127', async () => {
    await openStepEditor({ scaleDegree: 20 }, { ...D_MINOR, octave: 8 });

    expect(screen.getByRole('button', { name: 'Scale degree, 20, Too high' })).toBeOnTheScreen();
  });
});

describe('CC locks', () => {
  it('adds a lock at the center value', async () => {
    const { events } = await openStepEditor();
    await pressButton('Add CC lock');

    await pressControl('radio', '74, Cutoff');
    await playProject(50);

    expect(formatEvents(events)).toEqual(['B9 4A 40', '99 24 64']);
  });

  it('keeps the value of a renumbered lock', async () => {
    const { services } = await openStepEditor({ ccLocks: [CUTOFF_LOCK] });
    await pressButton('CC number, 74');

    await pressControl('radio', '7, Volume');

    expect((await readSavedSteps(services))[0].ccLocks).toEqual([{ cc: 7, value: 100 }]);
  });

  it('disables a number that the step already locks', async () => {
    await openStepEditor({ ccLocks: [CUTOFF_LOCK] });

    await pressButton('Add CC lock');

    expect(screen.getByLabelText('74, Cutoff')).toBeDisabled();
  });

  it('suggests a number that another step locks', async () => {
    await openStepEditor({ ccLocks: [PAN_LOCK] });
    await pressButton('Next step');

    await pressButton('Add CC lock');

    expect(screen.getByLabelText('10, Pan')).toBeChecked();
  });

  it('removes one lock', async () => {
    const { services } = await openStepEditor({ ccLocks: [CUTOFF_LOCK, PAN_LOCK] });

    await pressButton('Remove CC 74');

    expect((await readSavedSteps(services))[0].ccLocks).toEqual([PAN_LOCK]);
  });

  it('explains the limit instead of adding a fifth lock', async () => {
    await openStepEditor({ ccLocks: [1, 2, 3, 4].map((cc) => ({ cc, value: 0 })) });

    await pressButton('Add CC lock');

    expect(screen.getByText('A step holds up to 4 CC locks.')).toBeOnTheScreen();
  });
});
