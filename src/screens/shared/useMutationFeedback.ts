import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';

/** Returns a function that plays a haptic for a change, and shows `unchangedMessage` for none. */
export function useMutationFeedback(unchangedMessage: string): (hasChanged: boolean) => void {
  const { haptics, showToast } = useControlEnvironment();
  return (hasChanged) => {
    if (hasChanged) {
      haptics.playImpact();
      return;
    }
    haptics.playWarning();
    showToast({ tone: 'info', message: unchangedMessage });
  };
}
