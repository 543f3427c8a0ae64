import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../device';
import type { Unsubscribe } from '../subscription';

function subscribeToAppState(statuses: AppStateStatus[], listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (statuses.includes(status)) listener();
  });
  return () => subscription.remove();
}

export function createAppLifecycle(): AppLifecycle {
  return {
    // An app that is closed from the app switcher only ever becomes `inactive`.
    onBackground: (listener) => subscribeToAppState(['inactive', 'background'], listener),
    onForeground: (listener) => subscribeToAppState(['active'], listener),
    setKeepAwake: (isEnabled) =>
      void (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  };
}
