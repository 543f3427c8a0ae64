import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { useIsShortWindow } from '@/src/hooks/useRootSize';
import type { ProjectFault } from '@/src/project/parseProject';

const MESSAGES: Record<ProjectFault, string> = {
  damaged: 'What the host saved is damaged. It stays untouched until you start over.',
  newerVersion: 'They were saved by a newer version. Update Mutabeat to open them.',
};

interface PluginFaultScreenProps {
  fault: ProjectFault;
  onStartOver: () => void;
}

export function PluginFaultScreen({ fault, onStartOver }: PluginFaultScreenProps) {
  const dialogs = useDialogs();
  const isShortWindow = useIsShortWindow();

  async function confirmStartOver() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Start over?',
      message:
        'The patterns and song saved for this plugin will be replaced with an empty project.',
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (isConfirmed) onStartOver();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={isShortWindow ? undefined : 'warning'}
        title="Can’t open your patterns"
        message={MESSAGES[fault]}
        action={<Button label="Start over" onPress={() => void confirmStartOver()} />}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
