import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, use } from 'react';

import { createNativeServices } from '@/src/services/native/nativeServices';
import { App } from '@/src/shell/App';

void preventAutoHideAsync();
const servicesPromise = createNativeServices();

function NativeApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <NativeApp />
  </Suspense>
));
