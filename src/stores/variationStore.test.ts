import { BAR_MS, openTracks, playTracks, TRACK_ID } from '@/test/mutation/openTracks';
import { formatTriggers } from '@/test/mutation/samples';

const STORED_HITS = 'x..x..x...x..x..';
const VARYING_TRACK = {
  hits: STORED_HITS,
  randomizer: { mutateAmount: 25 },
  mutation: { auto: { mode: 'vary', intervalBarCount: 1 } },
};

/** Returns a project that has sent exactly `barCount` bars and is still playing. */
function playBars(barCount) {
  return playTracks({ patterns: [{ tracks: [VARYING_TRACK] }, {}] }, barCount * BAR_MS);
}

function formatSnapshots(app) {
  return app.getVariation().snapshots.map(({ steps }) => formatTriggers(steps));
}

describe('the snapshots', () => {
  it('are the last four generations that were sent, oldest first', () => {
    const app = playBars(6);

    expect(formatSnapshots(app)).toEqual([2, 3, 4, 5].map(app.getSentTriggers));
  });

  it('stay listed after Stop', () => {
    const app = playBars(6);

    app.stop();
    app.advanceTime(BAR_MS);

    expect(formatSnapshots(app)).toEqual([2, 3, 4, 5].map(app.getSentTriggers));
  });

  it('continue with the stored steps on the next Play', () => {
    const app = playBars(2);
    app.stop();

    app.play();

    expect(formatSnapshots(app)).toEqual([STORED_HITS, app.getSentTriggers(1), STORED_HITS]);
  });

  it('gain no entry from an edit', () => {
    const app = playBars(2);

    app.setTrigger(TRACK_ID, 1, { on: true });

    expect(formatSnapshots(app)).toHaveLength(2);
  });

  it('keep what was heard when the interval changes', () => {
    const app = playBars(3);

    app.editTrack(TRACK_ID, (track) => (track.mutation.auto.intervalBarCount = 2));

    expect(formatSnapshots(app)).toEqual(
      expect.arrayContaining([0, 1, 2].map(app.getSentTriggers)),
    );
  });
});

describe('the shown generation', () => {
  it.each([
    ['Stop', (app) => app.stop()],
    ['a pattern switch', (app) => app.selectSlot(2)],
    ['locking the track', (app) => app.editTrack(TRACK_ID, (track) => (track.randomLocked = true))],
    [
      'turning auto off',
      (app) => app.editTrack(TRACK_ID, (track) => (track.mutation.auto.mode = 'off')),
    ],
  ])('is replaced by the stored steps after %s', (_description, performAction) => {
    const app = playBars(1.5);

    performAction(app);
    app.advanceTime(BAR_MS);

    expect(app.getShownSteps()).toBeUndefined();
  });
});

describe('a held snapshot', () => {
  /** Plays three bars, then holds the generation of the second. */
  function holdSecondBar() {
    const app = playBars(3);
    const snapshot = app.getVariation().snapshots[1];
    app.toggleHold(snapshot);
    return { app, snapshot, heldTriggers: app.getSentTriggers(1) };
  }

  it('plays in every following bar', () => {
    const { app, heldTriggers } = holdSecondBar();

    app.advanceTime(6 * BAR_MS);

    expect([3, 8].map(app.getSentTriggers)).toEqual([heldTriggers, heldTriggers]);
  });

  it('stays listed', () => {
    const { app, snapshot } = holdSecondBar();

    app.advanceTime(6 * BAR_MS);

    expect(app.getVariation().snapshots).toContainEqual(snapshot);
  });

  it('is shown also after Stop', () => {
    const { app, heldTriggers } = holdSecondBar();

    app.stop();

    expect(formatTriggers(app.getShownSteps())).toBe(heldTriggers);
  });

  it('is replaced by the generation of the current bar when tapped again', () => {
    const { app, snapshot } = holdSecondBar();
    app.advanceTime(BAR_MS);

    app.toggleHold(snapshot);
    app.advanceTime(BAR_MS);

    expect(app.getSentTriggers(4)).toBe(playBars(5).getSentTriggers(4));
  });

  it('is replaced by the stored steps when auto is turned off', () => {
    const { app } = holdSecondBar();

    app.editTrack(TRACK_ID, (track) => (track.mutation.auto.mode = 'off'));
    app.advanceTime(BAR_MS);

    expect(app.getSentTriggers(3)).toBe(STORED_HITS);
  });

  it('is released by Mutate track, so that the press is heard', () => {
    const { app } = holdSecondBar();

    app.mutateTrack(TRACK_ID);

    expect(app.getVariation().heldSnapshotId).toBeNull();
  });

  it('plays a manual edit', () => {
    const { app, heldTriggers } = holdSecondBar();

    app.setTrigger(TRACK_ID, 0, { on: false });
    app.advanceTime(BAR_MS);

    expect(app.getSentTriggers(3)).toBe(`.${heldTriggers.slice(1)}`);
  });

  it('is what Keep variation stores', () => {
    const { app, heldTriggers } = holdSecondBar();

    app.keepVariation(TRACK_ID);

    expect(formatTriggers(app.getSteps())).toBe(heldTriggers);
  });
});

describe('Keep variation', () => {
  it('stores the sounding generation', () => {
    const app = playBars(3);

    app.keepVariation(TRACK_ID);

    expect(formatTriggers(app.getSteps())).toBe(app.getSentTriggers(2));
  });

  it('turns auto mutation off', () => {
    const app = playBars(3);

    app.keepVariation(TRACK_ID);

    expect(app.getTrack().mutation.auto.mode).toBe('off');
  });

  it.each(['undoMutation', 'revertTrack'])('is reversed by %s', (action) => {
    const app = playBars(3);
    app.keepVariation(TRACK_ID);

    app[action](TRACK_ID);

    expect(formatTriggers(app.getSteps())).toBe(STORED_HITS);
  });

  it('leaves the steps that were hidden after the snapshot as they are stored', () => {
    const mutation = { style: 'add', auto: { mode: 'vary', intervalBarCount: 1 } };
    const app = playTracks({ tracks: [{ hits: 'xxxxxxx.xxxxxxx.', mutation }] }, BAR_MS + 100);
    app.stop();
    app.projectStore.getState().editTrack(TRACK_ID, (track) => (track.length = 8));

    app.keepVariation(TRACK_ID);

    expect(formatTriggers(app.getSteps())).toBe('xxxxxxxxxxxxxxx.');
  });

  it('does nothing before the first Play', () => {
    const app = openTracks({ tracks: [VARYING_TRACK] });
    const project = app.getProject();

    app.keepVariation(TRACK_ID);

    expect(app.getProject()).toBe(project);
  });
});
