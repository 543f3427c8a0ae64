import { useState } from 'react';

import { Box } from '@/src/components/Box';
import { Button } from '@/src/components/Button';
import { Dialog } from '@/src/components/overlays/Dialog';
import { Text } from '@/src/components/Text';
import { TextField } from '@/src/components/TextField';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { RANGES } from '@/src/project/limits';
import { formatTempo } from '@/src/screens/shared/textFormat';

import { appendTap, getTappedTempo, parseTempo } from './tempoInput';

const RANGE_TEXT = `${RANGES.tempo.min} to ${RANGES.tempo.max} BPM`;

interface TempoDialogProps {
  initialTempo: number;
  /** Receives a tempo in range, or `null` on Cancel. */
  onClose: (tempo: number | null) => void;
}

export function TempoDialog({ initialTempo, onClose }: TempoDialogProps) {
  const { haptics } = useControlEnvironment();
  const initialText = formatTempo(initialTempo);
  const [text, setText] = useState(initialText);
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);
  const [hasSubmitted, setSubmitted] = useState(false);
  const tempo = parseTempo(text);
  // Every tempo starts with a digit that is out of range, so the error waits for the first submit.
  const hasError = hasSubmitted && tempo === null;

  function submitTempo() {
    setSubmitted(true);
    if (tempo === null) haptics.playWarning();
    else onClose(tempo);
  }

  function recordTap() {
    const nextTapTimesMs = appendTap(tapTimesMs, Date.now());
    const tappedTempo = getTappedTempo(nextTapTimesMs);
    setTapTimesMs(nextTapTimesMs);
    if (tappedTempo !== null) setText(formatTempo(tappedTempo));
    haptics.playImpact();
  }

  return (
    <Dialog
      title="Tempo"
      onCancel={() => onClose(null)}
      ignoresOutsideTap={text !== initialText}
      action={<Button label="Set tempo" isFlexible onPress={submitTempo} />}
    >
      <Box flexDirection="row" alignItems="center" gap="s">
        <Box flex={1}>
          <TextField
            label="BPM"
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitTempo}
            inputMode="decimal"
            maxLength={6}
            autoFocus
            selectTextOnFocus
          />
        </Box>
        <Box flex={1}>
          <Button label="Tap tempo" icon="tap" variant="tinted" onPress={recordTap} />
        </Box>
      </Box>
      <Text
        variant="footnote"
        role={hasError ? 'alert' : undefined}
        color={hasError ? 'warning' : 'secondaryText'}
        paddingTop="s"
        paddingHorizontal="l"
      >
        {hasError ? `Enter a tempo from ${RANGE_TEXT}.` : RANGE_TEXT}
      </Text>
    </Dialog>
  );
}
