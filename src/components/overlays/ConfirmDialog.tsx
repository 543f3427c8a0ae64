import { Button } from '../Button';
import { Text } from '../Text';

import { Dialog } from './Dialog';

export interface ConfirmOptions {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onClose,
}: ConfirmDialogProps) {
  const variant = isDestructive ? 'destructive' : 'primary';
  return (
    <Dialog
      title={title}
      onCancel={() => onClose(false)}
      action={
        <Button label={confirmLabel} variant={variant} isFlexible onPress={() => onClose(true)} />
      }
    >
      <Text variant="subhead" color="secondaryText" textAlign="center">
        {message}
      </Text>
    </Dialog>
  );
}
