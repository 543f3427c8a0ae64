import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { GlassButton } from '@/src/components/GlassButton';
import { Separator } from '@/src/components/list/Separator';
import { Screen, useContentMargin, useScreenScrollProps } from '@/src/components/Screen';
import { Text } from '@/src/components/Text';
import { SearchField } from '@/src/components/TextField';
import { useIsShortWindow } from '@/src/hooks/useRootSize';
import { matchesQuery } from '@/src/screens/shared/textFormat';
import { useLibraryStore } from '@/src/stores/appHooks';

import { BrandMark } from './BrandMark';
import { EmptyProjectList } from './EmptyProjectList';
import { NEW_PROJECT_BUTTON_CLEARANCE, NewProjectButton } from './NewProjectButton';
import { ProjectRow } from './ProjectRow';

export function ProjectListScreen({
  onProjectOpen,
}: {
  onProjectOpen: (projectId: string) => void;
}) {
  const summaries = useLibraryStore((state) => state.summaries);
  const createProject = useLibraryStore((state) => state.createProject);
  const openProject = useLibraryStore((state) => state.openProject);
  const isProjectOpen = useLibraryStore((state) => state.openProjectStores !== null);
  const isShortWindow = useIsShortWindow();
  const paddingHorizontal = useContentMargin();
  const scrollProps = useScreenScrollProps();
  /** `null` while the search field is hidden. */
  const [query, setQuery] = useState<string | null>(null);
  const hasProjects = summaries.length > 0;
  const hasFloatingButton = hasProjects && !isShortWindow;

  async function showProject(projectId: string) {
    if (await openProject(projectId)) onProjectOpen(projectId);
  }

  function showNewProject() {
    setQuery(null);
    void showProject(createProject());
  }

  const brand = (
    <>
      <BrandMark />
      <Text variant="subheadStrong" color="secondaryText">
        Mutabeat
      </Text>
    </>
  );
  const headerButtons = (
    <>
      <GlassButton
        label={query === null ? 'Search projects' : 'Close search'}
        icon={query === null ? 'search' : 'close'}
        onPress={() => setQuery(query === null ? '' : null)}
      />
      {isShortWindow && (
        <GlassButton label="New project" icon="add" isActive onPress={showNewProject} />
      )}
    </>
  );

  return (
    // While a project slides in, a second tap must not open or create another one.
    <Box flex={1} style={isProjectOpen && styles.inert}>
      <Screen
        title="Projects"
        hasLargeTitle
        background="background"
        leading={brand}
        trailing={hasProjects && headerButtons}
      >
        {hasProjects && query !== null && (
          <Box paddingBottom="xs" style={{ paddingHorizontal }}>
            <SearchField value={query} onChangeText={setQuery} autoFocus />
          </Box>
        )}
        <FlatList
          {...scrollProps}
          keyboardDismissMode="interactive"
          data={query ? summaries.filter(({ name }) => matchesQuery(name, query)) : summaries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ProjectRow summary={item} onOpen={() => void showProject(item.id)} />
          )}
          ItemSeparatorComponent={Separator}
          ListFooterComponent={
            hasFloatingButton ? <Box height={NEW_PROJECT_BUTTON_CLEARANCE} /> : null
          }
          ListEmptyComponent={
            <EmptyProjectList query={hasProjects ? query : null} onCreate={showNewProject} />
          }
        />
        {hasFloatingButton && <NewProjectButton onPress={showNewProject} />}
      </Screen>
    </Box>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
