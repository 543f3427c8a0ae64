import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, use } from 'react';
import { Alert } from 'react-native';

import { createNativeServices } from '@/src/services/native/nativeServices';
import { App } from '@/src/shell/App';

/** Uses the system's alert, since the app's own dialogs need the services. */
function reportLaunchError(error: unknown): null {
  Alert.alert(
    'MIDI is unavailable',
    `Close Mutabeat and open it again. If that doesn’t help, restart your device.\n\n${String(error)}`,
  );
  return null;
}

void preventAutoHideAsync();
const servicesPromise = createNativeServices().catch(reportLaunchError);

function NativeApp() {
  const services = use(servicesPromise);
  return services && <App services={services} />;
}

registerRootComponent(() => (
  <Suspense>
    <NativeApp />
  </Suspense>
));
