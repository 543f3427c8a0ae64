import { buildProject } from '@/dev/fixtures/buildProject';

import { createProjectStore } from './projectStore';

jest.useFakeTimers({ now: new Date('2027-02-01T00:00:00Z') });

let getState;

beforeEach(() => {
  getState = createProjectStore(buildProject({ tracks: [{}, {}] }), () => 'id').getState;
});

it('counts an edit and sets updatedAt', () => {
  getState().editPattern(1, (pattern) => (pattern.swing = 60));

  expect(getState()).toMatchObject({
    editCount: 1,
    project: { updatedAt: '2027-02-01T00:00:00.000Z', patterns: [{ swing: 60 }] },
  });
});

it('applies syncProject without counting an edit or setting updatedAt', () => {
  getState().syncProject((project) => (project.tempo = 90));

  expect(getState()).toMatchObject({
    editCount: 0,
    project: { updatedAt: '2027-01-01T12:00:00.000Z', tempo: 90 },
  });
});

it('ignores an edit that changes nothing', () => {
  const initialState = getState();

  getState().editProject((project) => (project.tempo = 120));

  expect(getState()).toBe(initialState);
});

it('ignores an edit of a deleted track', () => {
  const initialState = getState();

  getState().editTrack('deleted', (track) => (track.muted = true));

  expect(getState()).toBe(initialState);
});

it('keeps the identity of the tracks that an edit does not change', () => {
  const otherTrack = getState().project.patterns[0].tracks[1];

  getState().editTrack('track-1-0', (track) => (track.muted = true));

  expect(getState().project.patterns[0].tracks[1]).toBe(otherTrack);
});
