import { Stack, usePathname } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { DoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { useOverlayDismissal } from '@/src/components/overlays/OverlayHost';
import { useLibraryStore } from '@/src/stores/appHooks';

import { useStackScreenOptions } from './useStackScreenOptions';

function useIsProjectPlaying(): boolean {
  const playbackStore = useLibraryStore((state) => state.openProjectStores?.playbackStore);
  const subscribe = useCallback(
    (listener: () => void) => playbackStore?.subscribe(listener) ?? (() => undefined),
    [playbackStore],
  );
  return useSyncExternalStore(subscribe, () => playbackStore?.getState().isPlaying ?? false);
}

export function RootStack() {
  const isPlaying = useIsProjectPlaying();
  const pathname = usePathname();
  useOverlayDismissal(pathname);

  return (
    <>
      <Stack screenOptions={useStackScreenOptions()}>
        <Stack.Screen name="index" />
        {/* Leaving the project stops playback, so a stray swipe must not do it. */}
        <Stack.Screen name="project/[projectId]" options={{ gestureEnabled: !isPlaying }} />
      </Stack>
      <DoubleTapGuard contentKey={pathname} />
    </>
  );
}
