import { renderHook } from '@testing-library/react-native';

import { runInRealTime } from '@/dev/fakes/runInRealTime';
import { buildProject } from '@/dev/fixtures/buildProject';
import { openProject } from '@/dev/fixtures/openProject';
import { ProjectStoresContext } from '@/src/stores/projectHooks';

import { useClockPlayhead } from './playhead';

jest.useFakeTimers();

/** Starts playback at 120 BPM, where step 1 sounds after 20 ms and each step lasts 125 ms. */
function startPlayback(spec = {}) {
  const stores = openProject(buildProject(spec));
  const { result } = renderHook(useClockPlayhead, {
    wrapper: ({ children }) => (
      <ProjectStoresContext value={stores}>{children}</ProjectStoresContext>
    ),
  });
  runInRealTime(stores.services.core);
  stores.playbackStore.getState().play();
  return { ...stores, ...result.current };
}

it('advances between the publications of the store', () => {
  const { elapsedStepCount } = startPlayback();

  jest.advanceTimersByTime(1100);

  expect(elapsedStepCount.get()).toBe(8);
});

it('follows a tempo change', () => {
  const { elapsedStepCount, playbackStore } = startPlayback();
  jest.advanceTimersByTime(500);

  playbackStore.getState().setTempo(60);
  jest.advanceTimersByTime(650);

  expect(elapsedStepCount.get()).toBe(6);
});

it('restarts with a queued pattern', () => {
  const { elapsedStepCount, projectStore } = startPlayback({ patterns: [{}, {}] });
  jest.advanceTimersByTime(500);

  projectStore.getState().editProject((draft) => (draft.activeSlot = 2));
  jest.advanceTimersByTime(1725);

  expect(elapsedStepCount.get()).toBe(1);
});

it('is idle after Stop', () => {
  const { elapsedStepCount, playbackStore } = startPlayback();
  jest.advanceTimersByTime(500);

  playbackStore.getState().stop();
  jest.advanceTimersByTime(100);

  expect(elapsedStepCount.get()).toBe(-1);
});
