import { produce } from 'immer';

import { createSeededRandomSource } from '@/dev/fakes/fakeDevice';
import { buildPattern, buildProject, buildSong } from '@/dev/fixtures/buildProject';

import {
  copyPatternToSlot,
  ensurePattern,
  findEmptySlot,
  selectSlot,
  setStepCount,
} from './patternEdits';

let createId;

beforeEach(() => {
  createId = createSeededRandomSource(1).createId;
});

describe('selectSlot', () => {
  it('fills an empty slot with 16 steps and one track on the previous pattern’s channel', () => {
    const project = buildProject({ patterns: [{ stepCount: 8, tracks: [{ channel: 3 }, {}] }] });

    selectSlot(project, 5, createId);

    expect(project.patterns[1]).toMatchObject({
      slot: 5,
      stepCount: 16,
      tracks: [{ name: 'Kick', channel: 3 }],
    });
  });

  it('keeps the pattern of an occupied slot', () => {
    const project = buildProject({ patterns: [{}, {}] });

    selectSlot(project, 2, createId);

    expect(project).toMatchObject({ activeSlot: 2, patterns: [{}, { id: 'pattern-2' }] });
  });

  it('turns song mode off', () => {
    const project = buildProject({ song: buildSong([[1, 1]]) });

    selectSlot(project, 1, createId);

    expect(project.song.enabled).toBe(false);
  });
});

it('ensurePattern keeps the patterns in slot order', () => {
  const project = buildProject({ patterns: [{}, { slot: 8 }] });

  ensurePattern(project, 4, createId);

  expect(project.patterns.map(({ slot }) => slot)).toEqual([1, 4, 8]);
});

it.each([
  [[1, 2, 4], 3],
  [[2], 1],
  [[1, 2, 3, 4, 5, 6, 7, 8], undefined],
])('findEmptySlot among %j is %s', (slots, expected) => {
  expect(findEmptySlot(buildProject({ patterns: slots.map((slot) => ({ slot })) }))).toBe(expected);
});

describe('copyPatternToSlot', () => {
  function copyFirstPattern() {
    const project = buildProject({ patterns: [{ swing: 60, tracks: [{ hits: 'x' }] }, {}] });
    return produce(project, (draft) => copyPatternToSlot(draft, draft.patterns[0], 2, createId));
  }

  it('replaces the target with a copy that has new ids', () => {
    const [source, ...otherPatterns] = copyFirstPattern().patterns;

    expect(otherPatterns).toEqual([
      { ...source, id: 'id-2', slot: 2, tracks: [{ ...source.tracks[0], id: 'id-1' }] },
    ]);
  });

  it('leaves the source unchanged when the copy is edited', () => {
    const project = produce(copyFirstPattern(), (draft) => {
      draft.patterns[1].tracks[0].steps[0].on = false;
    });

    expect(project.patterns[0].tracks[0].steps[0].on).toBe(true);
  });
});

describe('setStepCount', () => {
  it.each([
    [8, [8, 8, 3]],
    [32, [32, 12, 3]],
  ])('from 16 to %i turns the track lengths 16, 12 and 3 into %j', (stepCount, expected) => {
    const pattern = buildPattern({ tracks: [{ length: 16 }, { length: 12 }, { length: 3 }] });

    setStepCount(pattern, stepCount);

    expect(pattern.tracks.map(({ length }) => length)).toEqual(expected);
  });

  it('reveals the hidden steps when the pattern grows again', () => {
    const pattern = buildPattern({ tracks: [{ hits: '............x' }] });

    setStepCount(pattern, 4);
    setStepCount(pattern, 16);

    expect(pattern).toEqual(buildPattern({ tracks: [{ hits: '............x' }] }));
  });
});
