import { deleteTrack } from '@/src/project/trackEdits';
import { openTracks, TRACK_ID } from '@/test/mutation/openTracks';
import { formatTriggers, listHits } from '@/test/mutation/samples';

const SNARE_ID = 'track-1-1';
const KICK = {
  hits: 'x..x..x...x..x..',
  steps: { 0: { ccLocks: [{ cc: 74, value: 64 }] } },
  mutation: { ccLanes: [{ cc: 74 }, { cc: 10 }] },
};
const SNARE = { hits: '....x.......x...' };

const GENERATING_ACTIONS = [
  ['Mutate track', (app) => app.mutateTrack(TRACK_ID)],
  ['Mutate modulation', (app) => app.mutateTrackModulation(TRACK_ID)],
  ['Randomize pattern', (app) => app.randomizePattern(1)],
];

function openKit() {
  return openTracks({ tracks: [KICK, SNARE] });
}

describe.each(GENERATING_ACTIONS)('%s', (_name, generateSteps) => {
  it('stores new steps', () => {
    const app = openKit();
    const originalSteps = app.getSteps();

    generateSteps(app);

    expect(app.getSteps()).not.toEqual(originalSteps);
  });

  it('reports the change', () => {
    expect(generateSteps(openKit())).toBe(true);
  });

  it('draws a new seed on each press', () => {
    const app = openKit();
    generateSteps(app);
    const firstSteps = app.getSteps();
    app.undoMutation();

    generateSteps(app);

    expect(app.getSteps()).not.toEqual(firstSteps);
  });

  it('reports no change on a locked track', () => {
    const app = openTracks({ tracks: [{ ...KICK, randomLocked: true }] });

    expect(generateSteps(app)).toBe(false);
  });

  it('offers no Undo on a locked track', () => {
    const app = openTracks({ tracks: [{ ...KICK, randomLocked: true }] });

    generateSteps(app);

    expect(app.getUndoPatternId()).toBeUndefined();
  });

  it('is undone by one level only', () => {
    const app = openKit();
    generateSteps(app);
    const { patterns } = app.getProject();
    generateSteps(app);

    app.undoMutation();
    app.undoMutation();

    expect(app.getProject().patterns).toEqual(patterns);
  });

  it('is reverted to the steps and CC locks from before the first of several presses', () => {
    const app = openKit();
    const originalSteps = app.getSteps();
    generateSteps(app);
    generateSteps(app);
    generateSteps(app);

    app.revertTrack(TRACK_ID);

    expect(app.getSteps()).toEqual(originalSteps);
  });
});

describe('mutating', () => {
  it('leaves the other tracks as they are', () => {
    const app = openKit();
    const snare = app.getTrack(SNARE_ID);

    app.mutateTrack(TRACK_ID);

    expect(app.getTrack(SNARE_ID)).toBe(snare);
  });

  it('changes something even when the chance of a change is low', () => {
    const targets = { velocity: { enabled: false }, ratchet: { enabled: true } };
    const app = openTracks({ tracks: [{ hits: '.x', mutation: { targets } }] });

    app.mutateTrackModulation(TRACK_ID);

    expect(app.getSteps()[1].ratchet).toBe(2);
  });

  it('sounds from the next step on', () => {
    const app = openTracks({ tracks: [{ hits: 'x', randomizer: { mutateAmount: 50 } }] });
    app.play();
    app.advanceTime(500);

    app.mutateTrack(TRACK_ID);
    app.advanceTime(1500);

    expect(app.getSentTriggers(0)).toBe(`x...${formatTriggers(app.getSteps()).slice(4)}`);
  });
});

describe('Undo', () => {
  it('belongs to the pattern that changed', () => {
    const app = openTracks({ patterns: [{ tracks: [KICK] }, { tracks: [KICK] }] });

    app.mutateTrack('track-2-0');

    expect(app.getUndoPatternId()).toBe('pattern-2');
  });

  it.each([
    ['it is used', (app) => app.undoMutation()],
    ['a manual edit of the same track', (app) => app.setTrigger(TRACK_ID, 1, { on: true })],
    ['a manual edit of another track', (app) => app.setTrigger(SNARE_ID, 1, { on: true })],
  ])('ends after %s', (_description, performAction) => {
    const app = openKit();
    app.randomizePattern(1);

    performAction(app);

    expect(app.getUndoPatternId()).toBeUndefined();
  });

  it('keeps a setting that changed after the mutation', () => {
    const app = openKit();
    const { steps } = app.getTrack();
    app.mutateTrack(TRACK_ID);
    app.editTrack(TRACK_ID, (track) => (track.muted = true));

    app.undoMutation();

    expect(app.getTrack()).toMatchObject({ muted: true, steps });
  });

  it('restores the remaining tracks after one was deleted', () => {
    const app = openKit();
    const kick = app.getTrack();
    app.randomizePattern(1);
    app.editProject((project) => deleteTrack(project, SNARE_ID));

    app.undoMutation();

    expect(app.getProject().patterns[0].tracks).toEqual([kick]);
  });

  it('restores the mutation after Revert', () => {
    const app = openKit();
    app.mutateTrack(TRACK_ID);
    const mutatedSteps = app.getSteps();
    app.revertTrack(TRACK_ID);

    app.undoMutation();

    expect(app.getSteps()).toEqual(mutatedSteps);
  });

  it('restores the baseline after Keep', () => {
    const app = openKit();
    app.mutateTrack(TRACK_ID);
    app.keepTrack(TRACK_ID);

    app.undoMutation();
    app.revertTrack(TRACK_ID);

    expect(formatTriggers(app.getSteps())).toBe('x..x..x...x..x..');
  });

  it.each(['revertTrack', 'keepTrack'])('survives %s on a track with no mutation', (action) => {
    const app = openKit();
    app.mutateTrack(TRACK_ID);
    app[action](SNARE_ID);

    app.undoMutation();

    expect(formatTriggers(app.getSteps())).toBe('x..x..x...x..x..');
  });
});

describe('the baseline', () => {
  it('is restored for one track alone', () => {
    const app = openKit();
    app.randomizePattern(1);
    const randomizedSnare = app.getSteps(SNARE_ID);

    app.revertTrack(TRACK_ID);

    expect(app.getSteps(SNARE_ID)).toEqual(randomizedSnare);
  });

  it('keeps the hit count near its own through 100 presses of Mutate track', () => {
    const app = openTracks({ tracks: [{ hits: 'xxxxxxx.xxxxxxx.' }] });

    const hitCounts = Array.from({ length: 100 }, () => {
      app.mutateTrack(TRACK_ID);
      return listHits(app.getSteps()).length;
    });

    expect(Math.min(...hitCounts)).toBeGreaterThanOrEqual(10);
  });

  it('receives manual step edits', () => {
    const app = openKit();
    app.mutateTrack(TRACK_ID);
    app.setTrigger(TRACK_ID, 1, { on: true });
    app.editStep(TRACK_ID, 3, (step) => (step.on = false));

    app.revertTrack(TRACK_ID);

    expect(formatTriggers(app.getSteps())).toBe('xx....x...x..x..');
  });

  it('becomes the current steps on Keep', () => {
    const app = openKit();
    app.mutateTrack(TRACK_ID);
    const keptSteps = app.getSteps();

    app.keepTrack(TRACK_ID);
    app.mutateTrack(TRACK_ID);
    app.revertTrack(TRACK_ID);

    expect(app.getSteps()).toEqual(keptSteps);
  });

  it('becomes the result of randomizing an empty track', () => {
    const app = openTracks({ tracks: [{}] });
    app.randomizePattern(1);
    const firstSteps = app.getSteps();

    app.randomizePattern(1);
    app.revertTrack(TRACK_ID);

    expect(app.getSteps()).toEqual(firstSteps);
  });

  it('stays empty when an empty track is mutated', () => {
    const app = openTracks({ tracks: [{}] });
    app.mutateTrack(TRACK_ID);

    app.revertTrack(TRACK_ID);

    expect(listHits(app.getSteps())).toEqual([]);
  });
});
