import { useRouter } from 'expo-router';

import { ProjectListScreen } from '@/src/screens/projectList/ProjectListScreen';

export default function ProjectListRoute() {
  const router = useRouter();
  return (
    <ProjectListScreen
      onProjectOpen={(projectId) =>
        router.navigate({ pathname: '/project/[projectId]', params: { projectId } })
      }
    />
  );
}
