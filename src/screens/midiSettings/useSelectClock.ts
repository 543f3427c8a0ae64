import { useEffect, useRef } from 'react';

import type { ClockKind } from '@/src/project/options';
import { useMidiStore, useStandaloneServices } from '@/src/stores/appHooks';
import { usePlaybackStore } from '@/src/stores/projectHooks';

/**
 * Returns the handler of the clock selector. Link waits for local-network access, and is dropped
 * if the user makes another choice or leaves the screen in the meantime.
 */
export function useSelectClock(): (kind: ClockKind) => void {
  const { link } = useStandaloneServices();
  const setClockSource = usePlaybackStore((state) => state.setClockSource);
  const requestNetworkAccess = useMidiStore((state) => state.requestNetworkAccess);
  const isLinkPendingRef = useRef(false);

  useEffect(
    () => () => {
      isLinkPendingRef.current = false;
    },
    [],
  );

  function applyClock(kind: ClockKind) {
    isLinkPendingRef.current = false;
    setClockSource(kind);
  }

  async function applyLinkWhenGranted() {
    const isGranted = await requestNetworkAccess();
    if (!isGranted || !isLinkPendingRef.current) return;
    applyClock('link');
    // Only the user can enable Link, and only in LinkKit's own view.
    if (link.getStatus() === 'disabled') link.showSettings();
  }

  return function selectClock(kind) {
    if (kind === 'link') {
      isLinkPendingRef.current = true;
      void applyLinkWhenGranted();
    } else {
      applyClock(kind);
    }
  };
}
