import { useMemo, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { DoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { useEntranceStyle } from '@/src/hooks/useEntranceStyle';
import { SequencerScreen } from '@/src/screens/sequencer/SequencerScreen';
import { ProjectProviders } from '@/src/shell/ProjectProviders';
import type { ProjectStores } from '@/src/stores/projectStores';

import { DestinationScreen } from './DestinationScreen';
import type { Destination, ProjectNavigation } from './navigation';

function StackLayer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  const entrance = useEntranceStyle({ initialOffsetY: 24 });
  return (
    <Animated.View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, entrance]}>
      {children}
    </Animated.View>
  );
}

/** One instance's screens. expo-router's state is global, so instances would share a stack. */
export function PluginStack({ stores }: { stores: ProjectStores }) {
  const [destinations, setDestinations] = useState<Destination[]>([]);
  const navigation = useMemo<ProjectNavigation>(
    () => ({
      openScreen(destination) {
        // The covered screen stays mounted, and so would keep its keyboard.
        Keyboard.dismiss();
        setDestinations((current) => [
          ...current.filter(({ screen }) => screen !== destination.screen),
          destination,
        ]);
      },
      goBack: () => setDestinations((current) => current.slice(0, -1)),
    }),
    [],
  );

  return (
    <ProjectProviders stores={stores} navigation={navigation}>
      <View aria-hidden={destinations.length > 0} style={StyleSheet.absoluteFill}>
        <SequencerScreen />
      </View>
      {destinations.map((destination) => (
        <StackLayer key={destination.screen} isCovered={destination !== destinations.at(-1)}>
          <DestinationScreen destination={destination} />
        </StackLayer>
      ))}
      <DoubleTapGuard contentKey={destinations.length} />
    </ProjectProviders>
  );
}
