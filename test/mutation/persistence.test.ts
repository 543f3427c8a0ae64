import { createFakeServices } from '@/dev/fakes/fakeServices';
import { buildProject } from '@/dev/fixtures/buildProject';
import { openProject } from '@/dev/fixtures/openProject';

import { BAR_MS, TRACK_ID } from './openTracks';

const AUTO = { mode: 'evolve', scope: 'both', intervalBarCount: 1, cycleLength: 16 };

function openSavingProject(mutation = {}) {
  const project = buildProject({ tracks: [{ hits: 'x..x..x...x..x..', mutation }] });
  const saveProject = jest.fn();
  return { ...openProject(project, createFakeServices(), saveProject), project, saveProject };
}

/** Plays six generations, holds one of them for two bars, stops and returns the held snapshot. */
function performVariations({ playbackStore, variationStore, services }) {
  playbackStore.getState().play();
  services.core.advanceTime(6 * BAR_MS);
  const { variations, toggleHold } = variationStore.getState();
  toggleHold(TRACK_ID, variations[TRACK_ID].snapshots[0].id);
  services.core.advanceTime(2 * BAR_MS);
  playbackStore.getState().stop();
  return variations[TRACK_ID].snapshots[0];
}

function getSavedTrack({ saveProject }) {
  return saveProject.mock.lastCall[0].patterns[0].tracks[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('auto mutation', () => {
  it('leaves the project as it is', () => {
    const app = openSavingProject({ auto: AUTO });

    performVariations(app);

    expect(app.projectStore.getState().project).toBe(app.project);
  });

  it('causes no autosave', () => {
    const app = openSavingProject({ auto: AUTO });

    performVariations(app);
    jest.runAllTimers();

    expect(app.saveProject).not.toHaveBeenCalled();
  });

  it('has its settings saved with the project', () => {
    const app = openSavingProject();

    app.projectStore.getState().editTrack(TRACK_ID, (track) => (track.mutation.auto = AUTO));
    jest.runAllTimers();

    expect(getSavedTrack(app).mutation.auto).toEqual(AUTO);
  });

  it('has a kept variation saved', () => {
    const app = openSavingProject({ auto: AUTO });
    const heldSnapshot = performVariations(app);

    app.mutationStore.getState().keepVariation(TRACK_ID);
    jest.runAllTimers();

    expect(getSavedTrack(app).steps).toEqual(heldSnapshot.steps);
  });
});

describe('closing the project', () => {
  it('makes the mutated steps the baseline', () => {
    const app = openSavingProject();
    app.mutationStore.getState().mutateTrack(TRACK_ID);
    const { patterns } = app.projectStore.getState().project;
    app.dispose();
    const reopenedApp = openProject(app.saveProject.mock.lastCall[0]);

    reopenedApp.mutationStore.getState().revertTrack(TRACK_ID);

    expect(reopenedApp.projectStore.getState().project.patterns).toEqual(patterns);
  });
});
