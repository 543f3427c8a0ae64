import { GlassButton } from '@/src/components/GlassButton';
import { useCanUndo, useMutationStore } from '@/src/stores/projectHooks';

const NOTHING_TO_UNDO = 'Nothing to undo. Undo takes back your last mutate or randomize.';

/** Undoes the last mutation of the pattern in `slot`. */
export function UndoButton({ slot }: { slot: number }) {
  const canUndo = useCanUndo(slot);
  const undoMutation = useMutationStore((state) => state.undoMutation);
  return (
    <GlassButton
      label="Undo"
      icon="undo"
      disabledReason={canUndo ? undefined : NOTHING_TO_UNDO}
      onPress={undoMutation}
    />
  );
}
