import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { getPluginModule } from '@/modules/midi/src/pluginModule';
import { createPluginServices } from '@/src/services/native/pluginServices';
import { PluginApp } from '@/src/shell/PluginApp';

import { createInstanceRegistry } from './instanceRegistry';

const pluginModule = getPluginModule();
const registry = createInstanceRegistry(pluginModule, (coreId) =>
  createPluginServices(pluginModule, coreId),
);

/** Each view controller mounts one root, with the id of its audio unit's core. */
function PluginRoot({ coreId }: { coreId: number }) {
  const stores = registry.findStores(coreId);
  return (
    stores && (
      <SafeAreaProvider>
        <PluginApp stores={stores} />
      </SafeAreaProvider>
    )
  );
}

registerRootComponent(PluginRoot);
