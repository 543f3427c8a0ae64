import { useLocalSearchParams } from 'expo-router';

import { PatternSettingsScreen } from '@/src/screens/patternSettings/PatternSettingsScreen';

export default function PatternRoute() {
  const { slot } = useLocalSearchParams<{ slot: string }>();
  return <PatternSettingsScreen slot={Number(slot)} />;
}
