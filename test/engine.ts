import { buildProject } from '@/dev/fixtures/buildProject';
import { locatePosition } from '@/src/engine/playbackPosition';
import { renderEvents } from '@/src/engine/renderEvents';
import { createGenerationResolver } from '@/src/mutation/generations';

/** The duration of one step with divider 1/16. */
export const STEP_TICKS = 2_520_000;

export function createRenderInput(projectSpec, seed = 1) {
  return {
    project: buildProject(projectSpec),
    seed,
    isFillActive: false,
    heldSteps: {},
    resolveGeneration: createGenerationResolver(),
  };
}

/** Converts a half-open range of zero-based sixteenths to ticks. */
export function createStepRange(startStep, endStep) {
  return { startTick: startStep * STEP_TICKS, endTick: endStep * STEP_TICKS };
}

/** Renders `range` of a run that starts at the range's first tick. */
export function renderRange(projectSpec, range, cycle = null) {
  const input = createRenderInput(projectSpec);
  return renderEvents(input, locatePosition(input.project, range.startTick, cycle), range);
}

/** Returns the note and zero-based sixteenth of each event, such as "36@4". */
export function formatStepHits({ events }) {
  return events.map(({ data1, tick }) => `${data1}@${tick / STEP_TICKS}`);
}
