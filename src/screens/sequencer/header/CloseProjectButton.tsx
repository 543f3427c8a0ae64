import { useDialogs } from '@/src/components/overlays/useDialogs';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { BackButton } from '@/src/screens/shared/ProjectScreen';
import { usePlaybackStore } from '@/src/stores/projectHooks';

const STOP_CONFIRMATION = {
  title: 'Stop playback?',
  message: 'Going back to your projects stops this one.',
  confirmLabel: 'Stop and close',
  isDestructive: true,
};

/** The Sequencer's Back button. Closing the project stops playback, so it asks while playing. */
export function CloseProjectButton() {
  const dialogs = useDialogs();
  const { goBack } = useProjectNavigation();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);

  async function closeProject() {
    if (!isPlaying || (await dialogs.confirmAction(STOP_CONFIRMATION))) goBack();
  }

  return <BackButton onPress={() => void closeProject()} />;
}
