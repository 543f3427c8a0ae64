import * as fc from 'fast-check';

import { createNativeCore } from '@/dev/core/nativeCore';
import { createFakeCore } from '@/dev/fakes/fakeCore';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import { buildDemoProject } from '@/dev/fixtures/demoProjects';
import { openProject } from '@/dev/fixtures/openProject';

import { recordEvents } from '../sentEvents';

const ACTIONS = {
  play: ({ playbackStore }) => playbackStore.getState().play(),
  stop: ({ playbackStore }) => playbackStore.getState().stop(),
  setTempo: ({ playbackStore }, value) => playbackStore.getState().setTempo(20 + 2.8 * value),
  setSwing: ({ projectStore }, value) =>
    projectStore.getState().editPattern(1, (draft) => (draft.swing = 50 + (value % 26))),
  selectSlot: ({ projectStore }, value) =>
    projectStore
      .getState()
      .editProject((draft) =>
        Object.assign(draft, { activeSlot: 1 + (value % 4), instantSwitch: value > 50 }),
      ),
  sendPreviewNote: ({ services }, value) => services.dispatcher.sendPreviewNote(1, value, 100),
};

const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  value: fc.nat(100),
  delayMs: fc.integer({ min: 1, max: 1500 }),
});

function recordPerformance(core, actions) {
  const events = recordEvents(core);
  const stores = openProject(buildDemoProject(), createFakeServices(core));
  ACTIONS.play(stores);
  for (const { name, value, delayMs } of actions) {
    core.advanceTime(delayMs);
    ACTIONS[name](stores, value);
  }
  stores.dispose();
  return events;
}

it('sends the same bytes and timestamps from the fake and from the C++ core', () => {
  fc.assert(
    fc.property(fc.array(actionArbitrary, { minLength: 5, maxLength: 15 }), (actions) => {
      expect(recordPerformance(createFakeCore(), actions)).toEqual(
        recordPerformance(createNativeCore(), actions),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
