import { useLocalSearchParams } from 'expo-router';

import { ProjectStack } from '@/src/navigation/ProjectStack';

export const unstable_settings = { anchor: 'index' };

export default function ProjectLayout() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectStack projectId={projectId} />;
}
