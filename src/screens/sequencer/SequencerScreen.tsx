import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { useProjectStore } from '@/src/stores/projectHooks';

export function SequencerScreen() {
  const name = useProjectStore((state) => state.project.name);
  return <ProjectScreen title={name}>{null}</ProjectScreen>;
}
