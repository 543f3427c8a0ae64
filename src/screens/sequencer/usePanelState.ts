import { useState } from 'react';

import { getElement } from '@/src/project/getElement';
import { getPattern } from '@/src/project/lookup';
import { useProjectStore } from '@/src/stores/projectHooks';

export interface PanelState {
  isOpen: boolean;
  /** Whether grid taps toggle pins instead of triggers. */
  isPinMode: boolean;
  /** The track that the panel and the Randomizer open on. */
  selectedTrackId: string;
  selectTrack: (trackIndex: number) => void;
  setPinMode: (isPinMode: boolean) => void;
  togglePanel: () => void;
  closePanel: () => void;
}

/** Holds the mutation panel's state. The selection is an index, so it survives a pattern switch. */
export function usePanelState(slot: number): PanelState {
  const [isOpen, setOpen] = useState(false);
  const [isPinMode, setPinMode] = useState(false);
  const [trackIndex, selectTrack] = useState(0);
  const selectedTrackId = useProjectStore(({ project }) => {
    const { tracks } = getPattern(project, slot);
    return getElement(tracks, Math.min(trackIndex, tracks.length - 1)).id;
  });

  function closePanel() {
    setOpen(false);
    setPinMode(false);
  }

  const togglePanel = isOpen ? closePanel : () => setOpen(true);
  return { isOpen, isPinMode, selectedTrackId, selectTrack, setPinMode, togglePanel, closePanel };
}
