import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/src/components/Box';
import { ScreenScrollView, useContentMargin } from '@/src/components/Screen';
import { useIsShortWindow, useIsWideWindow } from '@/src/hooks/useRootSize';
import type { Pattern } from '@/src/project/projectSchema';
import type { Track } from '@/src/project/trackSchema';
import { useAppTheme } from '@/src/theme/theme';

import { RandomizerButtons } from './RandomizerButtons';
import { SettingsSection } from './SettingsSection';
import { TRACK_ROW_HEIGHT } from './TrackRow';

interface LayoutProps {
  pattern: Pattern;
  /** The selected track. */
  track: Track;
  trackList: ReactNode;
}

function useBottomMargin(): number {
  const { spacing } = useAppTheme();
  return Math.max(useSafeAreaInsets().bottom, spacing.m);
}

/** The track list takes the height that the settings and the buttons leave. */
function StackedLayout({ pattern, track, trackList }: LayoutProps) {
  const margins = { paddingHorizontal: useContentMargin(), paddingBottom: useBottomMargin() };
  const direction = useIsWideWindow() ? 'row' : 'column';
  return (
    <Box flex={1} gap="s" paddingTop="xs" style={margins}>
      {trackList}
      <ScrollView alwaysBounceVertical={false} style={styles.stackedSettings}>
        <SettingsSection track={track} />
      </ScrollView>
      <RandomizerButtons pattern={pattern} track={track} direction={direction} />
    </Box>
  );
}

function TwoColumnLayout({ pattern, track, trackList }: LayoutProps) {
  const paddingHorizontal = useContentMargin();
  const margins = { paddingBottom: useBottomMargin() };
  return (
    <Box flex={1} flexDirection="row" gap="m" paddingTop="xs" style={{ paddingHorizontal }}>
      <Box flex={1} justifyContent="space-between" gap="s" style={margins}>
        {trackList}
        <RandomizerButtons pattern={pattern} track={track} direction="column" />
      </Box>
      <Box flex={1}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={margins}>
          <SettingsSection track={track} />
        </ScrollView>
      </Box>
    </Box>
  );
}

/** For a plugin window that is both short and narrow. */
function ScrollingLayout({ pattern, track, trackList }: LayoutProps) {
  return (
    <ScreenScrollView>
      <Box maxHeight={2 * TRACK_ROW_HEIGHT}>{trackList}</Box>
      <RandomizerButtons pattern={pattern} track={track} direction="column-reverse" />
      <SettingsSection track={track} />
    </ScreenScrollView>
  );
}

/** Arranges the tracks, the selected track's settings and the buttons for the window's size. */
export function RandomizerLayout(props: LayoutProps) {
  const isShortWindow = useIsShortWindow();
  const isWideWindow = useIsWideWindow();
  if (!isShortWindow) return <StackedLayout {...props} />;
  return isWideWindow ? <TwoColumnLayout {...props} /> : <ScrollingLayout {...props} />;
}

const styles = StyleSheet.create({
  stackedSettings: { flexGrow: 0, flexShrink: 0, maxHeight: '52%', marginBottom: 'auto' },
});
