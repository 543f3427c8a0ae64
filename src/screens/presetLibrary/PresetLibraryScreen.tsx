import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/src/components/EmptyState';
import { useContentMargin, useScreenScrollProps } from '@/src/components/Screen';
import { useIsShortWindow, useRootSize } from '@/src/hooks/useRootSize';
import { findPattern } from '@/src/project/lookup';
import { DamagedPresetsBanner } from '@/src/screens/shared/DamagedPresetsBanner';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { usePatternPresetStore } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

import { CARD_GAP, getCardLayout } from './getCardLayout';
import { PresetCard } from './PresetCard';
import { SavePresetButton } from './SavePresetButton';

function useContentWidth(): number {
  const insets = useSafeAreaInsets();
  return useRootSize().width - insets.left - insets.right - 2 * useContentMargin();
}

/** Lists the pattern presets, and offers to save the pattern in `slot` as a new one. */
export function PresetLibraryScreen({ slot }: { slot: number }) {
  const pattern = useProjectStore((state) => findPattern(state.project, slot));
  const presets = usePatternPresetStore((state) => state.presets);
  const damagedCount = usePatternPresetStore((state) => state.damagedIds.length);
  const deleteDamagedPresets = usePatternPresetStore((state) => state.deleteDamagedPresets);
  const hasRoomForFooter = !useIsShortWindow() || presets.length === 0;
  const scrollProps = useScreenScrollProps();
  const { columnCount, cardWidth } = getCardLayout(useContentWidth());

  return (
    <ProjectScreen
      title="Preset library"
      hasLargeTitle
      actions={
        pattern && !hasRoomForFooter && <SavePresetButton pattern={pattern} placement="header" />
      }
      footer={
        pattern && hasRoomForFooter && <SavePresetButton pattern={pattern} placement="footer" />
      }
    >
      <FlatList
        // A FlatList must remount to change its number of columns.
        key={columnCount}
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.spaced]}
        columnWrapperStyle={columnCount > 1 ? styles.spaced : undefined}
        numColumns={columnCount}
        data={presets}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PresetCard preset={item} width={cardWidth} />}
        ListHeaderComponent={
          damagedCount > 0 ? (
            <DamagedPresetsBanner damagedCount={damagedCount} onDelete={deleteDamagedPresets} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="preset"
            title="No presets yet"
            message="Save a pattern here, then load it into any slot of any project."
          />
        }
      />
    </ProjectScreen>
  );
}

const styles = StyleSheet.create({ spaced: { gap: CARD_GAP } });
