import type { ReactElement } from 'react';

import { createDeviceServices } from '@/src/services/native/deviceServices';
import { PluginApp } from '@/src/shell/PluginApp';
import { createPluginStores } from '@/src/stores/pluginStores';

import { createFakePluginServices } from '../fakes/fakePluginServices';
import { runInRealTime } from '../fakes/runInRealTime';

import { BROWSER_FILES } from './browserFiles';
import { FakeHost } from './FakeHost';

/** Creates one plugin instance under the fake host, whose document holds `hostState`. */
export function createPluginPreview(hostState: string): ReactElement {
  const fakes = createFakePluginServices(hostState);
  runInRealTime(fakes.core);
  Object.assign(window, { fakes });

  const { appVersion, random } = createDeviceServices();
  const stores = createPluginStores({ ...fakes, appVersion, random, files: BROWSER_FILES });
  return (
    <FakeHost core={fakes.core}>
      <PluginApp stores={stores} />
    </FakeHost>
  );
}
