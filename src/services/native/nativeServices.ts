import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { createCoreBridge } from '@/modules/midi/src/coreModule';
import { getStandaloneModule, type StandaloneModule } from '@/modules/midi/src/standaloneModule';

import { BUILT_IN_ENDPOINTS, type MidiPorts } from '../midi';
import type { LinkService } from '../network';
import type { StandaloneServices } from '../services';

import { createAppLifecycle } from './appLifecycle';
import { addBackgroundActivity } from './backgroundActivity';
import { createCoreServices, createTransport, createUnsubscribe } from './coreServices';
import { createDeviceServices } from './deviceServices';
import { createFileExchange } from './fileExchange';
import { requestLocalNetworkAccess } from './localNetworkAccess';

function createPorts(nativeModule: StandaloneModule): MidiPorts {
  return {
    listOutputs: () => [...nativeModule.listOutputs(), ...BUILT_IN_ENDPOINTS],
    listInputs: () => [...nativeModule.listInputs(), ...BUILT_IN_ENDPOINTS],
    getNetworkConnectionCount: () => nativeModule.getNetworkConnectionCount(),
    onEndpointsChange: (listener) =>
      createUnsubscribe(nativeModule.addListener('onEndpointsChange', listener)),
    selectOutputs: (endpointIds) => nativeModule.selectOutputs(endpointIds),
    selectInput: (endpointId) => nativeModule.selectInput(endpointId),
  };
}

function createLinkService(nativeModule: StandaloneModule): LinkService {
  return {
    getStatus: () => nativeModule.getLinkStatus(),
    onStatusChange: (listener) =>
      createUnsubscribe(nativeModule.addListener('onLinkChange', listener)),
    showSettings: () => void nativeModule.showLinkSettings(),
  };
}

/** Creates the standalone app's services, asynchronously because CoreMIDI needs the main thread. */
export async function createNativeServices(): Promise<StandaloneServices> {
  const nativeModule = getStandaloneModule();
  const coreBridge = createCoreBridge(await nativeModule.createCore());
  const lifecycle = createAppLifecycle();
  return {
    ...createDeviceServices(),
    ...createCoreServices(coreBridge),
    files: createFileExchange({
      presentShareSheet: (fileUri) => shareAsync(fileUri, { UTI: 'public.json' }),
      presentFilePicker: async () => (await getDocumentAsync()).assets?.[0]?.uri,
    }),
    lifecycle,
    link: createLinkService(nativeModule),
    localNetwork: {
      requestAccess: () =>
        requestLocalNetworkAccess(() => nativeModule.probeLocalNetwork(), lifecycle),
      openSystemSettings: () => void Linking.openSettings(),
    },
    ports: createPorts(nativeModule),
    transport: addBackgroundActivity(
      createTransport(coreBridge, nativeModule),
      nativeModule,
      lifecycle,
    ),
  };
}
