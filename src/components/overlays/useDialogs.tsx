import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { NameDialog, type NameOptions } from './NameDialog';
import { useOverlayPresenter } from './OverlayHost';
import { PickerDialog, type PickerOptions } from './PickerDialog';

/** Each function resolves with `false` or `null` when the user cancels. */
interface Dialogs {
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
  promptName: (options: NameOptions) => Promise<string | null>;
  /** Asks for a new name for a `subject` such as "track". An unchanged name counts as Cancel. */
  promptRename: (subject: string, currentName: string) => Promise<string | null>;
  pickOption: <Value>(options: PickerOptions<Value>) => Promise<Value | null>;
}

export function useDialogs(): Dialogs {
  const presentOverlay = useOverlayPresenter();

  const promptName: Dialogs['promptName'] = (options) =>
    presentOverlay((close) => <NameDialog {...options} onClose={close} />);

  return {
    confirmAction: async (options) =>
      (await presentOverlay<boolean>((close) => <ConfirmDialog {...options} onClose={close} />)) ??
      false,
    promptName,
    async promptRename(subject, currentName) {
      const name = await promptName({
        title: `Rename ${subject}`,
        initialName: currentName,
        confirmLabel: 'Rename',
      });
      return name === currentName ? null : name;
    },
    pickOption: <Value,>(options: PickerOptions<Value>) =>
      presentOverlay<Value>((close) => <PickerDialog {...options} onClose={close} />),
  };
}
