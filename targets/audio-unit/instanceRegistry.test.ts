import { createEmitter } from '@/dev/fakes/emitter';
import { createFakePluginServices } from '@/dev/fakes/fakePluginServices';

import { createInstanceRegistry } from './instanceRegistry';

function setUpRegistry(initialCoreIds) {
  const changes = createEmitter();
  const pluginModule = {
    listCoreIds: jest.fn(() => initialCoreIds),
    releaseInstance: jest.fn(),
    addListener: (_, listener) => changes.subscribe(listener),
  };
  const createServices = jest.fn(() => createFakePluginServices(null));
  const registry = createInstanceRegistry(pluginModule, createServices);

  function changeInstances(coreIds, changedCoreId) {
    pluginModule.listCoreIds.mockReturnValue(coreIds);
    changes.emit({ coreId: changedCoreId });
  }

  return { registry, pluginModule, createServices, changeInstances };
}

it('opens the instances that the host created before the runtime started', () => {
  const { createServices } = setUpRegistry([1, 2]);

  expect(createServices.mock.calls).toEqual([[1], [2]]);
});

it('opens a later instance without a view', () => {
  const { createServices, changeInstances } = setUpRegistry([1]);

  changeInstances([1, 2], 2);

  expect(createServices.mock.calls).toEqual([[1], [2]]);
});

it('releases only the instance that the host freed', () => {
  const { registry, pluginModule, changeInstances } = setUpRegistry([1, 2]);

  changeInstances([2], 1);

  expect(pluginModule.releaseInstance.mock.calls).toEqual([[1]]);
  expect(registry.findStores(1)).toBeUndefined();
});
