import { createContext } from 'react';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { RemoteAction } from '@/src/project/options';

/** A screen above the Sequencer. `screen` is its route name, and the other fields are its props. */
export type Destination =
  | { screen: 'track'; trackId: string }
  | { screen: 'pattern'; slot: number }
  | { screen: 'randomizer'; trackId: string }
  | { screen: 'song' }
  | { screen: 'mappings' }
  | { screen: 'mapping'; presetId: string }
  | { screen: 'presets'; slot: number }
  | { screen: 'midi' }
  | { screen: 'remote'; action: RemoteAction }
  | { screen: 'monitor' };

export interface ProjectNavigation {
  openScreen: (destination: Destination) => void;
  /** Returns to the previous screen; from the standalone Sequencer, to the project list. */
  goBack: () => void;
}

export const ProjectNavigationContext = createContext<ProjectNavigation | null>(null);

/** Navigates within the open project: by expo-router in the app, by its own stack in a plugin. */
export function useProjectNavigation(): ProjectNavigation {
  return useRequiredContext(ProjectNavigationContext, 'ProjectNavigationContext');
}
