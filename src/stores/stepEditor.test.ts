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

describe('editStep', () => {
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
