import { useLocalSearchParams } from 'expo-router';

import { RandomizerScreen } from '@/src/screens/randomizer/RandomizerScreen';

export default function RandomizerRoute() {
  const { trackId } = useLocalSearchParams<{ trackId: string }>();
  return <RandomizerScreen trackId={trackId} />;
}
