import { freeze } from 'immer';

import { trackSchema } from '@/src/project/trackSchema';
import { checkAllTracks } from '@/test/mutation/arbitraries';

import { createGenerationResolver } from './generations';
import { mutateModulation } from './mutateModulation';
import { mutateTriggers } from './mutateTriggers';
import { randomizeTrack } from './randomizeTrack';

function evolveTrack(track, { meter, seed }) {
  const auto = { mode: 'evolve', scope: 'both', intervalBarCount: 1, cycleLength: 4 };
  const evolvingTrack = { ...track, mutation: { ...track.mutation, auto } };
  return createGenerationResolver()(evolvingTrack, meter, seed, 3);
}

describe.each([
  ['mutateTriggers', mutateTriggers],
  ['mutateModulation', mutateModulation],
  ['randomizeTrack', randomizeTrack],
  ['auto mutation', evolveTrack],
])('%s', (_name, generateSteps) => {
  it('never changes a locked track', () => {
    checkAllTracks((track, context) => {
      expect(generateSteps({ ...track, randomLocked: true }, context)).toEqual(track.steps);
    });
  });

  it('never changes a pinned step', () => {
    checkAllTracks((track, context) => {
      const isPinned = (_, stepIndex) => track.steps[stepIndex].pinned;

      expect(generateSteps(track, context).filter(isPinned)).toEqual(track.steps.filter(isPinned));
    });
  });

  it('never changes a step beyond the track’s length', () => {
    checkAllTracks((track, context) => {
      expect(generateSteps(track, context).slice(track.length)).toEqual(
        track.steps.slice(track.length),
      );
    });
  });

  it('returns the same steps for the same seed', () => {
    checkAllTracks((track, context) => {
      expect(generateSteps(track, context)).toEqual(generateSteps(track, context));
    });
  });

  it('never writes to its arguments', () => {
    checkAllTracks((track, context) => {
      expect(() => generateSteps(freeze(track, true), freeze(context, true))).not.toThrow();
    });
  });

  it('returns steps that a saved project accepts', () => {
    checkAllTracks((track, context) => {
      const steps = generateSteps(track, context);

      expect(trackSchema.safeParse({ ...track, steps }).error).toBeUndefined();
    });
  });
});
