import { Stack, useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { ProjectProviders } from '@/src/shell/ProjectProviders';
import { useLibraryStore } from '@/src/stores/appHooks';
import { findOpenProjectStores } from '@/src/stores/libraryStore';

import type { ProjectNavigation } from './navigation';
import { useStackScreenOptions } from './useStackScreenOptions';

/** Keeps the project open for as long as one of its screens is mounted. */
export function ProjectStack({ projectId }: { projectId: string }) {
  const router = useRouter();
  const screenOptions = useStackScreenOptions();
  const openProject = useLibraryStore((state) => state.openProject);
  const closeProject = useLibraryStore((state) => state.closeProject);
  const stores = useLibraryStore((state) => findOpenProjectStores(state, projectId));

  useEffect(() => {
    let isMounted = true;
    void openProject(projectId).then((isOpen) => {
      if (!isOpen && isMounted) router.dismissTo('/');
    });
    return () => {
      isMounted = false;
      closeProject(projectId);
    };
  }, [projectId, openProject, closeProject, router]);

  const navigation = useMemo<ProjectNavigation>(
    () => ({
      openScreen: ({ screen, ...params }) =>
        router.navigate({
          pathname: `/project/[projectId]/${screen}`,
          params: { projectId, ...params },
        }),
      goBack: () => router.back(),
    }),
    [projectId, router],
  );

  if (stores === null) return null;
  return (
    <ProjectProviders stores={stores} navigation={navigation}>
      <Stack screenOptions={screenOptions} />
    </ProjectProviders>
  );
}
