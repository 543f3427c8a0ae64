import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ToastContent } from '@/src/components/overlays/toastContent';

export interface ToastState {
  toast: ToastContent | null;
  showToast: (toast: ToastContent) => void;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore((set) => ({
    toast: null,
    // The copy makes a repeated toast a new one, which restarts its timeout.
    showToast: (toast) => set({ toast: { ...toast } }),
    dismissToast: () => set({ toast: null }),
  }));
}
