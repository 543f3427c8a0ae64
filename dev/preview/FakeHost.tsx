import { useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getElement } from '@/src/project/getElement';
import { clampToRange, RANGES } from '@/src/project/limits';

import type { SimulatedCore } from '../fakes/simulatedCore';

import { PANEL_COLORS, PanelButtonRow } from './SidePanel';

const TEMPO_INCREMENT = 10;
const MUTE_MESSAGE = { status: 0xb0, data1: 20, data2: 127 };

/** The plugin's window touches no edge of the screen. */
const WINDOW_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const WINDOW_SIZES = [
  { maxWidth: 820, maxHeight: 420 },
  { maxWidth: 375, maxHeight: 240 },
  { maxWidth: 1180, maxHeight: 1180 },
];

/** A host's transport bar above the plugin's window. */
export function FakeHost({ core, children }: PropsWithChildren<{ core: SimulatedCore }>) {
  const { transport } = core;
  const [sizeIndex, setSizeIndex] = useState(0);
  const isPlaying = useSyncExternalStore(
    transport.onPositionUpdate,
    () => transport.getPosition().isPlaying,
  );

  function changeTempo(change: number) {
    transport.setTempo(clampToRange(transport.getPosition().tempo + change, RANGES.tempo));
  }

  const buttons = [
    isPlaying
      ? { label: 'Stop host', onPress: transport.stop }
      : { label: 'Play host', onPress: transport.start },
    { label: 'Slower', onPress: () => changeTempo(-TEMPO_INCREMENT) },
    { label: 'Faster', onPress: () => changeTempo(TEMPO_INCREMENT) },
    { label: 'CC 20', onPress: () => core.injectInput(MUTE_MESSAGE) },
    { label: 'Resize', onPress: () => setSizeIndex((sizeIndex + 1) % WINDOW_SIZES.length) },
  ];
  return (
    <View style={styles.host}>
      <View style={styles.transportBar}>
        <PanelButtonRow buttons={buttons} />
      </View>
      <View style={[styles.pluginWindow, getElement(WINDOW_SIZES, sizeIndex)]}>
        <SafeAreaInsetsContext value={WINDOW_INSETS}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: '#7F7F84',
    userSelect: 'none',
  },
  transportBar: {
    width: '100%',
    maxWidth: 440,
    padding: 6,
    borderRadius: 12,
    backgroundColor: PANEL_COLORS.background,
  },
  pluginWindow: { flex: 1, width: '100%', borderRadius: 12, overflow: 'hidden' },
});
