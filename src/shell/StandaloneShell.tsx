import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { StandaloneServices } from '@/src/services/services';
import { StandaloneStoresContext } from '@/src/stores/appHooks';
import { createStandaloneStores, loadStandaloneStores } from '@/src/stores/standaloneStores';

import { AppShell } from './AppShell';

/** Creates the standalone app's stores, and mounts `children` once they have loaded. */
export function StandaloneShell({
  services,
  children,
}: PropsWithChildren<{ services: StandaloneServices }>) {
  const [stores] = useState(() => createStandaloneStores(services));
  const isLoading = useStore(stores.libraryStore, (state) => state.status === 'loading');

  useEffect(() => {
    void loadStandaloneStores(stores);
  }, [stores]);

  return (
    <StandaloneStoresContext value={stores}>
      <StatusBar />
      <SafeAreaProvider>
        <AppShell stores={stores} allowFontScaling>
          {!isLoading && children}
        </AppShell>
      </SafeAreaProvider>
    </StandaloneStoresContext>
  );
}
