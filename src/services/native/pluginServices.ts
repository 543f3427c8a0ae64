import { createCoreBridge } from '@/modules/midi/src/coreModule';
import type { PluginModule } from '@/modules/midi/src/pluginModule';

import type { PluginServices } from '../services';

import { createCoreServices, createPositionSource, createUnsubscribe } from './coreServices';
import { createDeviceServices } from './deviceServices';
import { createFileExchange } from './fileExchange';

/** Creates the services of the plugin instance with `coreId`. */
export function createPluginServices(pluginModule: PluginModule, coreId: number): PluginServices {
  const coreBridge = createCoreBridge(coreId);
  return {
    ...createDeviceServices(),
    ...createCoreServices(coreBridge),
    files: createFileExchange({
      presentShareSheet: (fileUri) => pluginModule.presentShareSheet(coreId, fileUri),
      presentFilePicker: () => pluginModule.presentFilePicker(coreId),
    }),
    hostClock: createPositionSource(coreBridge),
    hostDocument: {
      readState: () => pluginModule.readState(coreId) ?? null,
      writeState: (json) => pluginModule.writeState(coreId, json),
      onRestore: (listener) =>
        createUnsubscribe(
          pluginModule.addListener('onStateRestore', (event) => {
            if (event.coreId === coreId) listener();
          }),
        ),
    },
  };
}
