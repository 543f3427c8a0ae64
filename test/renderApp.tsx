import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { runInRealTime } from '@/dev/fakes/runInRealTime';
import { buildProject } from '@/dev/fixtures/buildProject';
import { CONNECTED_MIDI_SETTINGS, storeInitialState } from '@/dev/fixtures/initialState';
import { StandaloneShell } from '@/src/shell/StandaloneShell';

import { recordEvents } from './sentEvents';

export const PORTRAIT = { width: 393, height: 852 };
export const LANDSCAPE = { width: 852, height: 393 };

/** Advances the timers and the fake MIDI clock, and settles the pending promises. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Gives `element` a size. Jest computes no layout, so a view that measures itself needs this. */
export function setLayoutSize(element, size) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

/**
 * Launches the standalone app, with its real routes, on fakes. Passing the `services` of an
 * earlier launch relaunches on the same storage. `onRender` is called for every React commit.
 */
export async function renderApp({
  path = '/',
  size = PORTRAIT,
  services = createFakeServices(),
  onRender = () => undefined,
  ...initialState
} = {}) {
  storeInitialState(services.storage, initialState);
  const events = recordEvents(services.core);
  renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        <StandaloneShell services={services}>{children}</StandaloneShell>
      </Profiler>
    ),
  });
  runInRealTime(services.core);
  setLayoutSize(screen.getByTestId('app-root'), size);
  // The first turn loads the stores, and the second opens the project of a project route.
  await advanceTime(0);
  await advanceTime(0);
  return { services, events };
}

/** Opens `buildProject(spec)` at `route`, such as `/song`, with an output and an input selected. */
export function renderProject(spec = {}, { route = '', ...options } = {}) {
  return renderApp({
    projects: [buildProject(spec)],
    midiSettings: CONNECTED_MIDI_SETTINGS,
    path: `/project/project${route}`,
    ...options,
  });
}
