import { useState } from 'react';

import { MAX_NAME_LENGTH } from '@/src/project/limits';
import { truncateName } from '@/src/project/names';

import { Button } from '../Button';
import { TextField } from '../TextField';

import { Dialog } from './Dialog';

export interface NameOptions {
  title: string;
  initialName: string;
  confirmLabel: string;
}

interface NameDialogProps extends NameOptions {
  /** Receives a trimmed name of 1 to 40 characters, or `null` on Cancel. */
  onClose: (name: string | null) => void;
}

export function NameDialog({ title, initialName, confirmLabel, onClose }: NameDialogProps) {
  const [text, setText] = useState(initialName);
  const name = truncateName(text);

  function submitName() {
    if (name !== '') onClose(name);
  }

  return (
    <Dialog
      title={title}
      onCancel={() => onClose(null)}
      ignoresOutsideTap={text !== initialName}
      action={
        <Button
          label={confirmLabel}
          isFlexible
          disabledReason={name === '' ? 'Enter a name first.' : undefined}
          onPress={submitName}
        />
      }
    >
      <TextField
        label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
