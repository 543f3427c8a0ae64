import { renderEvents } from '@/src/engine/renderEvents';
import { createRenderInput, createStepRange, formatStepHits, STEP_TICKS } from '@/test/engine';

import { followClock } from './followClock';

const input = createRenderInput({ tracks: [{ hits: 'x' }] });

/** Follows the clock through `snapshots`, in sixteenths, and renders the 16 that come next. */
function renderAfterSnapshots(...snapshots) {
  let position = null;
  for (const { cursorStep, cycleEndStep, wrappedStepCount = 0 } of snapshots) {
    position = followClock(input.project, position, {
      isPlaying: true,
      runStartTick: 0,
      cursorTick: cursorStep * STEP_TICKS,
      cycle: cycleEndStep === undefined ? null : createStepRange(0, cycleEndStep),
      wrapOffsetTicks: wrappedStepCount * STEP_TICKS,
    });
  }
  const { cursorStep } = snapshots.at(-1);
  return formatStepHits(
    renderEvents(input, position, createStepRange(cursorStep, cursorStep + 16)),
  );
}

it('has no position while the clock is stopped', () => {
  expect(followClock(input.project, null, { isPlaying: false })).toBeNull();
});

it('follows several wraps between two snapshots', () => {
  const hits = renderAfterSnapshots(
    { cursorStep: 1, cycleEndStep: 6 },
    { cursorStep: 20, cycleEndStep: 6, wrappedStepCount: 18 },
  );

  expect(hits).toEqual(['36@24', '36@30']);
});

it('wraps at a cycle that is turned on during the run', () => {
  const hits = renderAfterSnapshots({ cursorStep: 1 }, { cursorStep: 2, cycleEndStep: 6 });

  expect(hits).toEqual(['36@6', '36@12']);
});

it('ignores a cycle that is turned on behind the cursor', () => {
  const hits = renderAfterSnapshots({ cursorStep: 1 }, { cursorStep: 7, cycleEndStep: 6 });

  expect(hits).toEqual(['36@16']);
});

it('continues from the host’s position when the cycle is turned off after a wrap', () => {
  const hits = renderAfterSnapshots(
    { cursorStep: 1, cycleEndStep: 6 },
    { cursorStep: 7, wrappedStepCount: 6 },
  );

  expect(hits).toEqual(['36@22']);
});

it('discards a predicted wrap when the cycle was turned off before it', () => {
  const hits = renderAfterSnapshots({ cursorStep: 1, cycleEndStep: 6 }, { cursorStep: 7 });

  expect(hits).toEqual(['36@16']);
});

it('follows a wrap of a cycle that was turned on and off between two snapshots', () => {
  const hits = renderAfterSnapshots({ cursorStep: 1 }, { cursorStep: 7, wrappedStepCount: 6 });

  expect(hits).toEqual(['36@22']);
});
