import { useLocalSearchParams } from 'expo-router';

import { TrackSettingsScreen } from '@/src/screens/trackSettings/TrackSettingsScreen';

export default function TrackRoute() {
  const { trackId } = useLocalSearchParams<{ trackId: string }>();
  return <TrackSettingsScreen trackId={trackId} />;
}
