import { useFonts } from 'expo-font';
import { useMemo, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Box } from '@/src/components/Box';
import { OverlayHost } from '@/src/components/overlays/OverlayHost';
import { Toast } from '@/src/components/overlays/Toast';
import { ControlEnvironmentContext } from '@/src/hooks/useControlEnvironment';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { RootSizeContext } from '@/src/hooks/useRootSize';
import { CommonStoresContext, useToastStore } from '@/src/stores/appHooks';
import type { CommonStores } from '@/src/stores/commonStores';
import { AppThemeProvider } from '@/src/theme/AppThemeProvider';
import { FONT_ASSETS } from '@/src/theme/fonts';

interface AppShellProps extends PropsWithChildren {
  stores: CommonStores;
  allowFontScaling: boolean;
}

function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  return toast && <Toast toast={toast} onTimeout={dismissToast} />;
}

/** The root view of the app or of a plugin instance. It mounts `children` once it has a size. */
export function AppShell({ stores, allowFontScaling, children }: AppShellProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [size, handleLayout] = useLayoutSize();
  const environment = useMemo(
    () => ({
      allowFontScaling,
      haptics: stores.services.haptics,
      showToast: stores.toastStore.getState().showToast,
    }),
    [allowFontScaling, stores],
  );
  const isReady = size.width > 0 && (areFontsLoaded || fontError !== null);

  return (
    <CommonStoresContext value={stores}>
      <ControlEnvironmentContext value={environment}>
        <AppThemeProvider layout="compact">
          <GestureHandlerRootView>
            <Box
              testID="app-root"
              flex={1}
              overflow="hidden"
              backgroundColor="background"
              onLayout={handleLayout}
            >
              {isReady && (
                <RootSizeContext value={size}>
                  <OverlayHost>{children}</OverlayHost>
                  <ToastHost />
                </RootSizeContext>
              )}
            </Box>
          </GestureHandlerRootView>
        </AppThemeProvider>
      </ControlEnvironmentContext>
    </CommonStoresContext>
  );
}
