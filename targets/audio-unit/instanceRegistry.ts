import type { PluginModule } from '@/modules/midi/src/pluginModule';
import type { PluginServices } from '@/src/services/services';
import { createPluginStores, type PluginStores } from '@/src/stores/pluginStores';

interface InstanceRegistry {
  /** Returns `undefined` once the host has freed the instance. */
  findStores: (coreId: number) => PluginStores | undefined;
}

/** Keeps one set of stores for each audio unit of the process, whether or not it has a view. */
export function createInstanceRegistry(
  pluginModule: PluginModule,
  createServices: (coreId: number) => PluginServices,
): InstanceRegistry {
  const storesByCoreId = new Map<number, PluginStores>();

  function createMissingStores(): void {
    for (const coreId of pluginModule.listCoreIds()) {
      if (!storesByCoreId.has(coreId))
        storesByCoreId.set(coreId, createPluginStores(createServices(coreId)));
    }
  }

  function releaseInstance(coreId: number): void {
    storesByCoreId.get(coreId)?.dispose();
    storesByCoreId.delete(coreId);
    pluginModule.releaseInstance(coreId);
  }

  pluginModule.addListener('onInstancesChange', ({ coreId }) => {
    if (pluginModule.listCoreIds().includes(coreId)) createMissingStores();
    else releaseInstance(coreId);
  });
  // Events from before the runtime existed were dropped.
  createMissingStores();

  return {
    findStores(coreId) {
      // A view can mount before the event that announces its instance.
      createMissingStores();
      return storesByCoreId.get(coreId);
    },
  };
}
