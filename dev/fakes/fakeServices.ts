import type { StandaloneServices } from '@/src/services/services';

import { createFakeCore } from './fakeCore';
import {
  createFakeFiles,
  createFakeLifecycle,
  createSeededRandomSource,
  SILENT_HAPTICS,
} from './fakeDevice';
import { createFakeLink, createFakeLocalNetwork } from './fakeNetwork';
import { createFakePorts } from './fakePorts';
import { createMemoryStorage } from './memoryStorage';

/** Creates a stand-in for every service. Time passes only through `core.advanceTime`. */
export function createFakeServices(core = createFakeCore()) {
  const { dispatcher, transport, midiInput, midiMonitor } = core;
  const services = {
    appVersion: '1.0.0',
    dispatcher,
    transport,
    midiInput,
    midiMonitor,
    files: createFakeFiles(),
    haptics: SILENT_HAPTICS,
    lifecycle: createFakeLifecycle(),
    link: createFakeLink(),
    localNetwork: createFakeLocalNetwork(),
    ports: createFakePorts(),
    random: createSeededRandomSource(1),
    storage: createMemoryStorage(),
  } satisfies StandaloneServices;
  return { ...services, core };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
