import { useRef, useState } from 'react';
import { SectionList } from 'react-native';

import { Box } from '@/src/components/Box';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { GlassButton } from '@/src/components/GlassButton';
import { SectionTitle } from '@/src/components/list/Section';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { useContentMargin, useScreenScrollProps } from '@/src/components/Screen';
import { SearchField } from '@/src/components/TextField';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { copyPresetFields, INITIAL_SLOTS } from '@/src/mapping/presetEdits';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { truncateName } from '@/src/project/names';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { useMappingStore } from '@/src/stores/appHooks';

import { listMappingSections, type MappingSection } from './listMappingSections';
import { MappingListHeader } from './MappingListHeader';
import { MappingRow } from './MappingRow';
import { useMappingImport } from './useMappingImport';

const DEFAULT_PRESET_NAME = 'My Kit';

export function MappingListScreen() {
  const dialogs = useDialogs();
  const { openScreen } = useProjectNavigation();
  const userPresets = useMappingStore((state) => state.presets);
  const addPreset = useMappingStore((state) => state.addPreset);
  const importMapping = useMappingImport();
  const paddingHorizontal = useContentMargin();
  const scrollProps = useScreenScrollProps();
  const listRef = useRef<SectionList<MappingPreset, MappingSection>>(null);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  function searchPresets(text: string) {
    setSearchText(text);
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }

  async function importPreset() {
    // Clearing the search brings the user's presets, and so the imported one, into view.
    if (await importMapping()) searchPresets('');
  }

  async function createPreset() {
    const name = await dialogs.promptName({
      title: 'New preset',
      initialName: query === '' ? DEFAULT_PRESET_NAME : truncateName(query),
      confirmLabel: 'Create',
    });
    if (name === null) return;
    const preset = addPreset(copyPresetFields({ name, slots: INITIAL_SLOTS }));
    searchPresets('');
    openScreen({ screen: 'mapping', presetId: preset.id });
  }

  const actions = (
    <>
      <GlassButton label="Import preset" icon="import" onPress={() => void importPreset()} />
      <GlassButton label="New preset" icon="add" onPress={() => void createPreset()} />
    </>
  );
  const noResults = (
    <EmptyState
      icon="search"
      title="No results"
      message={`No preset matches “${query}”. Many instruments follow the General MIDI Kit, or you can create your own.`}
      action={<Button label="Create a preset" onPress={() => void createPreset()} />}
    />
  );

  return (
    <ProjectScreen title="Mapping presets" hasLargeTitle actions={actions}>
      <Box paddingBottom="s" style={{ paddingHorizontal }}>
        <SearchField value={searchText} onChangeText={searchPresets} />
      </Box>
      <SectionList
        {...scrollProps}
        ref={listRef}
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        initialNumToRender={24}
        sections={listMappingSections(userPresets, query)}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
        renderItem={({ item, index, section }) => (
          <MappingRow
            preset={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        ListHeaderComponent={
          query === '' ? <MappingListHeader onCreate={() => void createPreset()} /> : null
        }
        ListEmptyComponent={noResults}
      />
    </ProjectScreen>
  );
}
