import { useOverlayPresenter } from '@/src/components/overlays/OverlayHost';
import { useProjectStores } from '@/src/stores/projectHooks';

import { PatternPickerDialog, type PatternPickerOptions } from './PatternPickerDialog';

/** Returns a function that asks which slot an entry plays. It resolves with `null` on Cancel. */
export function usePatternPicker(): (options: PatternPickerOptions) => Promise<number | null> {
  const presentOverlay = useOverlayPresenter();
  const { projectStore } = useProjectStores();
  return (options) =>
    presentOverlay((close) => (
      <PatternPickerDialog {...options} project={projectStore.getState().project} onClose={close} />
    ));
}
