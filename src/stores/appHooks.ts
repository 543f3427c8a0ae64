import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import type { PatternPreset } from '@/src/project/patternPreset';
import type { CommonServices, StandaloneServices } from '@/src/services/services';

import type { CommonStores } from './commonStores';
import type { LibraryState } from './libraryStore';
import type { MidiState } from './midiStore';
import type { MonitorState } from './monitorStore';
import type { PresetState } from './presetStore';
import type { StandaloneStores } from './standaloneStores';
import type { ToastState } from './toastStore';

export const CommonStoresContext = createContext<CommonStores | null>(null);

/** Has no provider in the plugin. */
export const StandaloneStoresContext = createContext<StandaloneStores | null>(null);

function useCommonStores(): CommonStores {
  return useRequiredContext(CommonStoresContext, 'CommonStoresContext');
}

function useStandaloneStores(): StandaloneStores {
  return useRequiredContext(StandaloneStoresContext, 'StandaloneStoresContext');
}

export function useServices(): CommonServices {
  return useCommonStores().services;
}

export function useToastStore<Slice>(selector: (state: ToastState) => Slice): Slice {
  return useStore(useCommonStores().toastStore, selector);
}

export function useMonitorStore<Slice>(selector: (state: MonitorState) => Slice): Slice {
  return useStore(useCommonStores().monitorStore, selector);
}

export function useMappingStore<Slice>(
  selector: (state: PresetState<MappingPreset>) => Slice,
): Slice {
  return useStore(useCommonStores().mappingStore, selector);
}

export function usePatternPresetStore<Slice>(
  selector: (state: PresetState<PatternPreset>) => Slice,
): Slice {
  return useStore(useCommonStores().patternPresetStore, selector);
}

/** If this is `false`, `useStandaloneServices`, `useLibraryStore` and `useMidiStore` throw. */
export function useIsStandalone(): boolean {
  return use(StandaloneStoresContext) !== null;
}

export function useStandaloneServices(): StandaloneServices {
  return useStandaloneStores().services;
}

export function useLibraryStore<Slice>(selector: (state: LibraryState) => Slice): Slice {
  return useStore(useStandaloneStores().libraryStore, selector);
}

export function useMidiStore<Slice>(selector: (state: MidiState) => Slice): Slice {
  return useStore(useStandaloneStores().midiStore, selector);
}
