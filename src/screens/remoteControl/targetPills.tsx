import { Pill } from '@/src/components/Pill';
import type { RemoteBinding } from '@/src/project/projectSchema';

import { formatControl } from './targetText';

interface TargetPillProps {
  targetName: string;
  disabledReason?: string;
  onPress: () => void;
}

export function LearnPill({ targetName, ...props }: TargetPillProps) {
  return (
    <Pill
      label="Learn"
      aria-label={`Learn ${targetName}`}
      emphasis="tinted"
      isSelected
      {...props}
    />
  );
}

export function ListeningPill({ targetName, ...props }: TargetPillProps) {
  return (
    <Pill
      label="Listening…"
      aria-label={`Cancel listening for ${targetName}`}
      icon="close"
      isSelected
      {...props}
    />
  );
}

interface BindingPillProps extends TargetPillProps {
  binding: RemoteBinding;
  isExpanded: boolean;
}

export function BindingPill({ targetName, binding, isExpanded, ...props }: BindingPillProps) {
  const controlName = formatControl(binding);
  return (
    <Pill
      label={`${controlName} · Ch ${binding.channel}`}
      aria-label={`${controlName}, channel ${binding.channel}, assigned to ${targetName}`}
      aria-expanded={isExpanded}
      icon={isExpanded ? 'collapse' : 'expand'}
      {...props}
    />
  );
}
