import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyRemoteAction,
  bindControl,
  findFiredBinding,
  findPressedControl,
  type RemoteTarget,
} from '@/src/midi/remoteControl';
import type { MidiMessage } from '@/src/services/midi';

import type { PlaybackStore } from './playbackStore';
import type { ProjectStore } from './projectStore';

export interface RemoteState {
  /** The target that the next pressed control will be bound to. No binding fires meanwhile. */
  learningTarget: RemoteTarget | null;
  setLearningTarget: (target: RemoteTarget | null) => void;
  handleMessage: (message: MidiMessage) => void;
}

export type RemoteStore = StoreApi<RemoteState>;

export function createRemoteStore(
  projectStore: ProjectStore,
  playbackStore: PlaybackStore,
): RemoteStore {
  const { editProject } = projectStore.getState();

  function fireBinding(message: MidiMessage): void {
    const { project } = projectStore.getState();
    const binding = findFiredBinding(project.remoteBindings, message);
    if (binding === undefined) return;
    const shownSlot = playbackStore.getState().playingSlot ?? project.activeSlot;
    editProject((draft, createId) => applyRemoteAction(draft, binding, shownSlot, createId));
  }

  return createStore((set, get) => {
    function learnBinding(message: MidiMessage, target: RemoteTarget): void {
      const control = findPressedControl(message);
      if (control === null) return;
      editProject((draft, createId) => bindControl(draft, control, target, createId));
      set({ learningTarget: null });
    }

    return {
      learningTarget: null,
      setLearningTarget: (learningTarget) => set({ learningTarget }),
      handleMessage(message) {
        const { learningTarget } = get();
        if (learningTarget === null) fireBinding(message);
        else learnBinding(message, learningTarget);
      },
    };
  });
}
