import { useLocalSearchParams } from 'expo-router';

import { MappingDetailScreen } from '@/src/screens/mappingDetail/MappingDetailScreen';

export default function MappingRoute() {
  const { presetId } = useLocalSearchParams<{ presetId: string }>();
  return <MappingDetailScreen presetId={presetId} />;
}
