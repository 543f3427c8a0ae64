import { useEffect } from 'react';
import { useStore } from 'zustand';

import { PluginStack } from '@/src/navigation/PluginStack';
import { PluginFaultScreen } from '@/src/screens/pluginFault/PluginFaultScreen';
import { loadPresets } from '@/src/stores/commonStores';
import type { PluginStores } from '@/src/stores/pluginStores';

import { AppShell } from './AppShell';

/** The view of one plugin instance. The entry point provides its safe-area insets. */
export function PluginApp({ stores }: { stores: PluginStores }) {
  const { projectStores, fault, revision } = useStore(stores.documentStore);

  useEffect(() => {
    loadPresets(stores).catch(() =>
      stores.toastStore.getState().showToast({
        tone: 'warning',
        message: 'Couldn’t load your presets',
        detail: 'Reload the plugin to try again.',
      }),
    );
  }, [stores]);

  return (
    <AppShell stores={stores} allowFontScaling={false}>
      {fault === null ? (
        <PluginStack key={revision} stores={projectStores} />
      ) : (
        <PluginFaultScreen fault={fault} onStartOver={stores.resetDocument} />
      )}
    </AppShell>
  );
}
