import { useLocalSearchParams } from 'expo-router';

import { RemoteControlScreen } from '@/src/screens/remoteControl/RemoteControlScreen';

export default function RemoteControlRoute() {
  const { action } = useLocalSearchParams<{ action?: string }>();
  return <RemoteControlScreen action={action === 'muteTrack' ? action : 'selectPattern'} />;
}
