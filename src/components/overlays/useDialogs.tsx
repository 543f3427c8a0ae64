import { useMemo } from 'react';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { NameDialog, type NameOptions } from './NameDialog';
import { useOverlayPresenter } from './OverlayHost';
import { PickerDialog, type PickerOptions } from './PickerDialog';

/** Each function resolves with `false` or `null` when the user cancels. */
interface Dialogs {
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
  promptName: (options: NameOptions) => Promise<string | null>;
  pickOption: <Value>(options: PickerOptions<Value>) => Promise<Value | null>;
}

export function useDialogs(): Dialogs {
  const presentOverlay = useOverlayPresenter();
  return useMemo(
    () => ({
      confirmAction: async (options) =>
        (await presentOverlay<boolean>((close) => (
          <ConfirmDialog {...options} onClose={close} />
        ))) ?? false,
      promptName: (options) =>
        presentOverlay((close) => <NameDialog {...options} onClose={close} />),
      pickOption: <Value,>(options: PickerOptions<Value>) =>
        presentOverlay<Value>((close) => <PickerDialog {...options} onClose={close} />),
    }),
    [presentOverlay],
  );
}
