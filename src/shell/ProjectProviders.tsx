import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { ProjectNavigationContext, type ProjectNavigation } from '@/src/navigation/navigation';
import { ProjectStoresContext } from '@/src/stores/projectHooks';
import type { ProjectStores } from '@/src/stores/projectStores';
import { AppThemeProvider } from '@/src/theme/AppThemeProvider';

interface ProjectProvidersProps extends PropsWithChildren {
  stores: ProjectStores;
  navigation: ProjectNavigation;
}

/** Provides everything that the screens of an open project use. */
export function ProjectProviders({ stores, navigation, children }: ProjectProvidersProps) {
  const layout = useStore(stores.projectStore, (state) => state.project.layout);
  return (
    <ProjectStoresContext value={stores}>
      <ProjectNavigationContext value={navigation}>
        <AppThemeProvider layout={layout}>{children}</AppThemeProvider>
      </ProjectNavigationContext>
    </ProjectStoresContext>
  );
}
