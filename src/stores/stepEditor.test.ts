import { BAR_MS, openTracks, playTracks, TRACK_ID } from '@/test/mutation/openTracks';

/** Every generation after the first fills both rests. */
const FILLING_TRACK = {
  hits: 'xxxxxxx.xxxxxxx.',
  mutation: { style: 'add', auto: { mode: 'vary', intervalBarCount: 1 } },
};

describe('setTrigger', () => {
  it('does not pin the step while the stored steps are shown', () => {
    const app = openTracks({ tracks: [FILLING_TRACK] });

    app.setTrigger(TRACK_ID, 7, { on: true, scaleDegree: 3 });

    expect(app.getSteps()[7]).toMatchObject({ on: true, scaleDegree: 3, pinned: false });
  });

  it('pins the step while a generation is shown', () => {
    const app = playTracks({ tracks: [FILLING_TRACK] }, BAR_MS + 100);

    app.setTrigger(TRACK_ID, 7, { on: false });

    expect(app.getSteps()[7]).toMatchObject({ on: false, pinned: true });
  });

  it('holds in the sounding generation and in later ones', () => {
    const app = playTracks({ tracks: [FILLING_TRACK] }, BAR_MS + 100);

    app.setTrigger(TRACK_ID, 7, { on: false });
    app.advanceTime(2 * BAR_MS);

    expect([1, 2].map(app.getSentTriggers)).toEqual(['xxxxxxx.xxxxxxxx', 'xxxxxxx.xxxxxxxx']);
  });
});

describe('an edit of the sounding generation', () => {
  const EVOLVING_TRACK = {
    hits: 'x..x..x...x..x..',
    mutation: { auto: { mode: 'evolve', intervalBarCount: 1 } },
  };

  it.each([1, 3, 6, 10, 13, 14])(
    'leaves every step but index %i as it was sounding',
    (stepIndex) => {
      const app = playTracks({ tracks: [EVOLVING_TRACK] }, 5 * BAR_MS + 10);
      const triggers = app
        .getShownSteps()
        .slice(0, 16)
        .map((step) => step.on);

      app.setTrigger(TRACK_ID, stepIndex, { on: !triggers[stepIndex] });
      app.advanceTime(BAR_MS);

      expect(app.getSentVelocities(5).map(Boolean)).toEqual(
        triggers.with(stepIndex, !triggers[stepIndex]),
      );
    },
  );

  it('gives way to the next generation on the bar line', () => {
    const app = playTracks({ tracks: [FILLING_TRACK] }, 10);

    app.setTrigger(TRACK_ID, 1, { on: false });
    app.advanceTime(2 * BAR_MS);

    expect([0, 1].map(app.getSentTriggers)).toEqual(['x.xxxxx.xxxxxxx.', 'x.xxxxxxxxxxxxxx']);
  });
});

describe('editStep', () => {
  it('keeps a hit that mutation added through Revert', () => {
    const app = openTracks({ tracks: [FILLING_TRACK] });
    app.mutateTrack(TRACK_ID);

    app.editStep(TRACK_ID, 7, (step) => (step.ratchet = 3));
    app.revertTrack(TRACK_ID);

    expect(app.getSteps()[7]).toMatchObject({ on: true, ratchet: 3 });
  });

  it('keeps the mutated values of a step that it pins through Revert', () => {
    const app = openTracks({ tracks: [{ hits: 'x' }] });
    app.mutateTrackModulation(TRACK_ID);
    const { velocity } = app.getSteps()[0];

    app.editStep(TRACK_ID, 0, (step) => (step.pinned = true));
    app.revertTrack(TRACK_ID);

    expect(app.getSteps()[0].velocity).toBe(velocity);
  });

  it('stores a hit of the sounding generation that it pins', () => {
    const app = playTracks({ tracks: [FILLING_TRACK] }, BAR_MS + 100);

    app.editStep(TRACK_ID, 7, (step) => (step.pinned = true));

    expect(app.getSteps()[7]).toMatchObject({ on: true, pinned: true });
  });

  it('protects a rest that it pins after Stop from Keep variation', () => {
    const app = playTracks({ tracks: [FILLING_TRACK] }, BAR_MS + 100);
    app.stop();

    app.editStep(TRACK_ID, 7, (step) => (step.pinned = true));
    app.keepVariation(TRACK_ID);

    expect(app.getSteps()[7].on).toBe(false);
  });

  it('survives keeping a generation from before the edit', () => {
    const app = playTracks({ tracks: [FILLING_TRACK] }, 3 * BAR_MS);
    app.editStep(TRACK_ID, 0, (step) => (step.velocity = 33));

    app.toggleHold(app.getVariation().snapshots[1]);
    app.keepVariation(TRACK_ID);

    expect(app.getSteps()[0].velocity).toBe(33);
  });

  it('ignores a track that no longer exists', () => {
    const app = openTracks({});
    const project = app.getProject();

    app.editStep('deleted-track', 0, (step) => (step.on = true));

    expect(app.getProject()).toBe(project);
  });
});
