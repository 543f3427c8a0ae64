import type { ReactElement } from 'react';

import type { KeyValueStorage } from '@/src/services/device';
import { createAppLifecycle } from '@/src/services/native/appLifecycle';
import { createDeviceServices } from '@/src/services/native/deviceServices';
import { App } from '@/src/shell/App';

import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { runInRealTime } from '../fakes/runInRealTime';
import { storeInitialState, type InitialState } from '../fixtures/initialState';

import { BROWSER_FILES } from './browserFiles';
import { DevicePanel } from './DevicePanel';
import { PhoneFrame } from './PhoneFrame';

interface PreviewOptions extends InitialState {
  /** The route to open when the address has none of its own. */
  initialPath?: string;
  /** Replaces the in-memory storage, which holds the initial state and is lost on reload. */
  storage?: KeyValueStorage;
  configure?: (fakes: FakeServices) => void;
}

/** Creates the standalone app on fakes, which the browser console can reach as `fakes`. */
export function createPreview({
  initialPath,
  storage,
  configure,
  ...initialState
}: PreviewOptions): ReactElement {
  if (initialPath !== undefined && window.location.pathname === '/') {
    // The router has already read the address, so the page must load again.
    window.location.replace(initialPath + window.location.search);
    return <PhoneFrame />;
  }

  const fakes = createFakeServices();
  storeInitialState(fakes.storage, initialState);
  configure?.(fakes);
  runInRealTime(fakes.core);
  Object.assign(window, { fakes });

  const browserLifecycle = createAppLifecycle();
  browserLifecycle.onBackground(fakes.lifecycle.enterBackground);
  browserLifecycle.onForeground(fakes.lifecycle.enterForeground);

  const { appVersion, random } = createDeviceServices();
  const services = {
    ...fakes,
    appVersion,
    random,
    files: BROWSER_FILES,
    storage: storage ?? fakes.storage,
  };
  return (
    <PhoneFrame sidePanel={<DevicePanel fakes={fakes} />}>
      <App services={services} />
    </PhoneFrame>
  );
}
