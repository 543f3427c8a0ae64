import { createContext } from 'react';

import type { Size } from './useLayoutSize';
import { useRequiredContext } from './useRequiredContext';

/** Below this height, as on a phone in landscape, screens drop their tall headers and bars. */
const SHORT_WINDOW_HEIGHT = 520;
const MIN_WIDE_WINDOW_WIDTH = 640;

export const RootSizeContext = createContext<Size | null>(null);

/** Returns the size of the root view. In a plugin, `Dimensions` reports the whole screen instead. */
export function useRootSize(): Size {
  return useRequiredContext(RootSizeContext, 'RootSizeContext');
}

export function useIsShortWindow(): boolean {
  return useRootSize().height < SHORT_WINDOW_HEIGHT;
}

/** Whether the window has room for two columns, as in landscape or on an iPad. */
export function useIsWideWindow(): boolean {
  return useRootSize().width >= MIN_WIDE_WINDOW_WIDTH;
}
