import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderProject } from '@/test/renderApp';
import { performAccessibilityAction, pressButton } from '@/test/userActions';

import * as cellMarksModule from './CellMarks';
import * as cellRowModule from './CellRow';
import * as gridContextModule from './gridContext';

const cellSpy = jest.spyOn(cellMarksModule, 'CompactMarks');
const rowSpy = jest.spyOn(cellRowModule, 'CellRow');
// The ruler, the page pills, the list and every header, row, cell and playhead call this hook.
const gridSpy = jest.spyOn(gridContextModule, 'useGrid');

const tracks = [{ hits: 'x...x...' }, { hits: '....x...' }, { hits: 'x.x', length: 3 }];

function listRenderedRows() {
  return rowSpy.mock.calls.map(([{ track }]) => track.name);
}

async function startPlayback(spec) {
  await renderProject(spec);
  await pressButton('Play');
  await advanceTime(100);
}

it('renders nothing in the grid from Play through three bars', async () => {
  await renderProject({ tracks });
  jest.clearAllMocks();

  await pressButton('Play');
  await advanceTime(6100);

  expect(gridSpy).not.toHaveBeenCalled();
});

it('renders nothing in the grid for a tempo change', async () => {
  await startPlayback({ tracks });
  jest.clearAllMocks();

  await performAccessibilityAction(screen.getByLabelText('Tempo'), 'increment');

  expect(gridSpy).not.toHaveBeenCalled();
});

it('renders one row for a toggle', async () => {
  await startPlayback({ tracks });
  jest.clearAllMocks();

  await pressButton('Snare, step 2, off');

  expect(listRenderedRows()).toEqual(['Snare']);
});

it('renders one cell for a toggle', async () => {
  await startPlayback({ tracks });
  jest.clearAllMocks();

  await pressButton('Snare, step 2, off');

  expect(cellSpy).toHaveBeenCalledTimes(1);
});

it('renders one row for a slider of the Step editor', async () => {
  await startPlayback({ tracks });
  fireEvent(screen.getByLabelText(/^Snare, step 5,/), 'longPress');
  jest.clearAllMocks();

  await performAccessibilityAction(screen.getByLabelText('Velocity'), 'increment');

  expect(listRenderedRows()).toEqual(['Snare']);
});

it('renders one row for a slider of the mutation panel', async () => {
  await startPlayback({ tracks });
  await pressButton('Mutate');
  jest.clearAllMocks();

  await performAccessibilityAction(screen.getByLabelText('Mutation amount'), 'increment');

  expect(listRenderedRows()).toEqual(['Kick']);
});

it('renders one row for a new generation', async () => {
  const mutation = { auto: { mode: 'vary', intervalBarCount: 1 } };
  await startPlayback({ tracks: [{ hits: 'x...x...' }, { hits: '....x...', mutation }] });
  jest.clearAllMocks();

  await advanceTime(2000);

  expect(listRenderedRows()).toEqual(['Snare']);
});
