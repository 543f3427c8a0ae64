import { createInternalClock, createLinkClock } from '@/src/playback/clockSource';
import type { Project } from '@/src/project/projectSchema';
import type { AppLifecycle } from '@/src/services/device';
import type { LinkService } from '@/src/services/network';
import type { StandaloneServices } from '@/src/services/services';
import type { Unsubscribe } from '@/src/services/subscription';
import { createAutosave } from '@/src/storage/autosave';

import type { CommonStores } from './commonStores';
import { subscribeToEdits, type ProjectStore } from './projectStore';
import { createProjectStores, type ProjectStores } from './projectStores';

/** Saves after each edit. The returned function stops that and performs a pending save. */
function startAutosave(
  projectStore: ProjectStore,
  lifecycle: AppLifecycle,
  saveProject: (project: Project) => void,
): Unsubscribe {
  const autosave = createAutosave(() => saveProject(projectStore.getState().project));
  let isInBackground = false;

  function saveEdit(): void {
    autosave.scheduleSave();
    // Timers are unreliable in the background, where remote control still edits the project.
    if (isInBackground) autosave.flushSave();
  }

  // Opening has already edited the project if its mapping preset changed in the meantime.
  if (projectStore.getState().editCount > 0) saveEdit();

  const subscriptions = [
    subscribeToEdits(projectStore, saveEdit),
    lifecycle.onBackground(() => {
      isInBackground = true;
      autosave.flushSave();
    }),
    lifecycle.onForeground(() => (isInBackground = false)),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    autosave.flushSave();
  };
}

/** Calls `listener` whenever Link's status changes from `connected` to any other. */
function subscribeToSessionEnd(link: LinkService, listener: () => void): Unsubscribe {
  let wasConnected = link.getStatus() === 'connected';
  return link.onStatusChange(() => {
    const isConnected = link.getStatus() === 'connected';
    if (wasConnected && !isConnected) listener();
    wasConnected = isConnected;
  });
}

/** Opens `project` with what only the standalone app has: its own clocks and autosave. */
export function openStandaloneProject(
  project: Project,
  commonStores: CommonStores,
  { transport, link, lifecycle }: StandaloneServices,
  saveProject: (project: Project) => void,
): ProjectStores {
  const stores = createProjectStores(project, commonStores, (kind) =>
    kind === 'link' && link.getStatus() !== 'unavailable'
      ? createLinkClock(transport, link)
      : createInternalClock(transport),
  );
  const { projectStore, playbackStore } = stores;

  function reportSessionEnd(): void {
    if (playbackStore.getState().clockKind !== 'link') return;
    commonStores.toastStore.getState().showToast({
      tone: 'info',
      message: 'Link session ended',
      detail: 'The internal clock has taken over at the same tempo.',
    });
  }

  const subscriptions = [
    startAutosave(projectStore, lifecycle, saveProject),
    subscribeToSessionEnd(link, reportSessionEnd),
    playbackStore.subscribe((state, previous) => {
      if (state.isPlaying !== previous.isPlaying) lifecycle.setKeepAwake(state.isPlaying);
    }),
  ];

  return {
    ...stores,
    dispose() {
      stores.dispose();
      transport.selectTimeline('internal');
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
