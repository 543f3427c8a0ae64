import * as fc from 'fast-check';

import { createRenderInput, STEP_TICKS } from '@/test/engine';
import { projectSpecArbitrary } from '@/test/projectArbitraries';

import { advancePosition, locatePosition } from './playbackPosition';
import { renderEvents } from './renderEvents';

const PARAMETERS = { seed: 1, numRuns: 100 };
const END_STEP = 96;
const END_TICK = END_STEP * STEP_TICKS;

/** Favors the ticks on and beside a step boundary. */
const tickArbitrary = fc.oneof(
  fc.nat(END_TICK),
  fc
    .tuple(fc.integer({ min: 1, max: END_STEP - 1 }), fc.integer({ min: -1, max: 1 }))
    .map(([stepIndex, offsetTicks]) => stepIndex * STEP_TICKS + offsetTicks),
);

const splitArbitrary = fc.array(tickArbitrary, { minLength: 1 }).map((ticks) => {
  const startTicks = [0, ...ticks].sort((left, right) => left - right);
  return startTicks.map((startTick, index) => ({
    startTick,
    endTick: startTicks[index + 1] ?? END_TICK,
  }));
});

const cycleArbitrary = fc.option(
  fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 40 })).map(([start, length]) => ({
    startTick: (start * STEP_TICKS) / 2,
    endTick: ((start + length) * STEP_TICKS) / 2,
  })),
  { freq: 2 },
);

function renderWholeRange(spec, cycle) {
  const input = createRenderInput(spec);
  const position = locatePosition(input.project, 0, cycle);
  const { events } = renderEvents(input, position, { startTick: 0, endTick: END_TICK });
  return { input, position, events };
}

it('renders the same events for any split of a range', () => {
  fc.assert(
    fc.property(projectSpecArbitrary, cycleArbitrary, splitArbitrary, (spec, cycle, ranges) => {
      const { input, position, events } = renderWholeRange(spec, cycle);

      expect(ranges.flatMap((range) => renderEvents(input, position, range).events)).toEqual(
        events,
      );
    }),
    PARAMETERS,
  );
});

it('renders the same events when the position advances to each split', () => {
  fc.assert(
    fc.property(projectSpecArbitrary, cycleArbitrary, splitArbitrary, (spec, cycle, ranges) => {
      const { input, position: startPosition, events } = renderWholeRange(spec, cycle);
      let position = startPosition;

      const splitEvents = ranges.flatMap((range) => {
        position = advancePosition(input.project, position, range.startTick);
        return renderEvents(input, position, range).events;
      });

      expect(splitEvents).toEqual(events);
    }),
    PARAMETERS,
  );
});

it('renders after a seek what playback from tick 0 reaches', () => {
  fc.assert(
    fc.property(projectSpecArbitrary, tickArbitrary, (spec, startTick) => {
      const { input, events } = renderWholeRange(spec, null);
      const position = locatePosition(input.project, startTick, null);

      const range = renderEvents(input, position, { startTick, endTick: END_TICK });

      expect(range.events).toEqual(events.filter((event) => event.stepStartTick >= startTick));
    }),
    PARAMETERS,
  );
});

it.each([
  [
    'has integer ticks',
    (event) => [event.stepStartTick, event.tick, event.durationTicks].every(Number.isInteger),
  ],
  ['is due no earlier than its step', (event) => event.tick >= event.stepStartTick],
  ['is in step order', (event, previous) => event.stepStartTick >= (previous?.stepStartTick ?? 0)],
])('every event %s', (_, isValid) => {
  fc.assert(
    fc.property(projectSpecArbitrary, cycleArbitrary, (spec, cycle) => {
      const { events } = renderWholeRange(spec, cycle);

      expect(events.filter((event, index) => !isValid(event, events[index - 1]))).toEqual([]);
    }),
    PARAMETERS,
  );
});
