import { createInternalClock, createLinkClock } from '@/src/playback/clockSource';
import type { Project } from '@/src/project/projectSchema';
import type { StandaloneServices } from '@/src/services/services';
import { createAutosave } from '@/src/storage/autosave';

import type { CommonStores } from './commonStores';
import { createProjectStores, type ProjectStores } from './projectStores';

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
  const autosave = createAutosave(() => saveProject(projectStore.getState().project));
  let isInBackground = false;
  let wasLinkConnected = link.getStatus() === 'connected';

  function saveEdit(): void {
    autosave.schedule();
    // Timers are unreliable in the background, where remote control still edits the project.
    if (isInBackground) autosave.flush();
  }

  function reportLinkDrop(): void {
    const isConnected = link.getStatus() === 'connected';
    if (wasLinkConnected && !isConnected && playbackStore.getState().clockKind === 'link') {
      commonStores.toastStore.getState().showToast({
        tone: 'info',
        message: 'Link session ended',
        detail: 'The internal clock has taken over at the same tempo.',
      });
    }
    wasLinkConnected = isConnected;
  }

  // Opening has already edited the project if its mapping preset changed in the meantime.
  if (projectStore.getState().editCount > 0) saveEdit();

  const subscriptions = [
    projectStore.subscribe((state, previous) => {
      if (state.editCount !== previous.editCount) saveEdit();
    }),
    playbackStore.subscribe((state, previous) => {
      if (state.isPlaying !== previous.isPlaying) lifecycle.setKeepAwake(state.isPlaying);
    }),
    lifecycle.onBackground(() => {
      isInBackground = true;
      autosave.flush();
    }),
    lifecycle.onForeground(() => (isInBackground = false)),
    link.onStatusChange(reportLinkDrop),
  ];

  return {
    ...stores,
    dispose() {
      stores.dispose();
      transport.selectTimeline('internal');
      subscriptions.forEach((unsubscribe) => unsubscribe());
      autosave.flush();
    },
  };
}
