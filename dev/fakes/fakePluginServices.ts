import type { HostDocument } from '@/src/services/hostDocument';
import type { PluginServices } from '@/src/services/services';

import { createEmitter } from './emitter';
import { createFakeServices } from './fakeServices';

interface FakeHostDocument extends HostDocument {
  /** Replaces the state, as a host does when it loads a document or a preset. */
  restoreState: (json: string) => void;
}

function createFakeHostDocument(initialState: string | null): FakeHostDocument {
  const restores = createEmitter();
  let state = initialState;
  return {
    readState: () => state,
    writeState: (json) => (state = json),
    onRestore: restores.subscribe,
    restoreState(json) {
      state = json;
      restores.emit();
    },
  };
}

/** Creates a plugin instance's services. The fake `transport` plays the part of the host's. */
export function createFakePluginServices(initialState: string | null) {
  const fakes = createFakeServices();
  const hostServices = {
    hostClock: fakes.transport,
    hostDocument: createFakeHostDocument(initialState),
  } satisfies Partial<PluginServices>;
  return { ...fakes, ...hostServices };
}
