import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyRemoteAction,
  bindControl,
  findControlBinding,
  findPressedControl,
  type RemoteControl,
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

  function fireBinding(control: RemoteControl): void {
    const { project } = projectStore.getState();
    const binding = findControlBinding(project.remoteBindings, control);
    if (binding === undefined) return;
    const shownSlot = playbackStore.getState().playingSlot ?? project.activeSlot;
    editProject((draft, createId) => applyRemoteAction(draft, binding, shownSlot, createId));
  }

  return createStore((set, get) => {
    function learnBinding(control: RemoteControl, target: RemoteTarget): void {
      editProject((draft, createId) => bindControl(draft, control, target, createId));
      set({ learningTarget: null });
    }

    return {
      learningTarget: null,
      setLearningTarget: (learningTarget) => set({ learningTarget }),
      handleMessage(message) {
        const control = findPressedControl(projectStore.getState().project.remoteBindings, message);
        if (control === null) return;
        const { learningTarget } = get();
        if (learningTarget === null) fireBinding(control);
        else learnBinding(control, learningTarget);
      },
    };
  });
}
