import { useLocalSearchParams } from 'expo-router';

import { PresetLibraryScreen } from '@/src/screens/presetLibrary/PresetLibraryScreen';

export default function PresetsRoute() {
  const { slot } = useLocalSearchParams<{ slot: string }>();
  return <PresetLibraryScreen slot={Number(slot)} />;
}
