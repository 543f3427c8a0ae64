import type { ReactNode } from 'react';

import { GlassButton } from '@/src/components/GlassButton';
import { Screen, type ScreenProps } from '@/src/components/Screen';
import { useProjectNavigation } from '@/src/navigation/navigation';

import { PlayButton } from './PlayButton';

interface ProjectScreenProps extends Omit<ScreenProps, 'leading' | 'trailing'> {
  /** Header buttons, shown before Play/Stop. */
  actions?: ReactNode;
}

export function BackButton({ onPress }: { onPress: () => void }) {
  return <GlassButton label="Back" icon="back" iconColor="text" onPress={onPress} />;
}

/** A screen above the Sequencer, with Back and Play/Stop in its header. */
export function ProjectScreen({ actions, ...props }: ProjectScreenProps) {
  const { goBack } = useProjectNavigation();
  return (
    <Screen
      leading={<BackButton onPress={goBack} />}
      trailing={
        <>
          {actions}
          <PlayButton />
        </>
      }
      {...props}
    />
  );
}
