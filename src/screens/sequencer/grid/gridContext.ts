import { createContext } from 'react';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { BeatPosition } from '@/src/project/beatPositions';

import type { GridMetrics, Page } from './gridMetrics';

export interface StepAddress {
  trackId: string;
  stepIndex: number;
}

/** What all rows share. It holds no step data, because a change to it renders every row. */
export interface GridState {
  metrics: GridMetrics;
  page: Page;
  stepCount: number;
  /** By step index. */
  positions: BeatPosition[];
  isPanelOpen: boolean;
  isPinMode: boolean;
  onSelectTrack: (trackIndex: number) => void;
  onEditStep: (address: StepAddress) => void;
}

export const GridContext = createContext<GridState | null>(null);

export function useGrid(): GridState {
  return useRequiredContext(GridContext, 'GridContext');
}
