import { createContext } from 'react';

import type { ToastContent } from '@/src/components/overlays/toastContent';
import type { Haptics } from '@/src/services/device';

import { useRequiredContext } from './useRequiredContext';

/** What shared controls need from the entry point. */
interface ControlEnvironment {
  /** `false` in an app extension, where the font scale is zero. */
  allowFontScaling: boolean;
  haptics: Haptics;
  showToast: (toast: ToastContent) => void;
}

export const ControlEnvironmentContext = createContext<ControlEnvironment | null>(null);

export function useControlEnvironment(): ControlEnvironment {
  return useRequiredContext(ControlEnvironmentContext, 'ControlEnvironmentContext');
}
