import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createAdjustableProps } from '@/src/components/adjustableProps';
import { Box } from '@/src/components/Box';
import { useOverlayPresenter } from '@/src/components/overlays/OverlayHost';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { RANGES } from '@/src/project/limits';
import { formatTempo } from '@/src/screens/shared/textFormat';
import { usePlaybackStore } from '@/src/stores/projectHooks';

import { createDragGuard } from '../dragGuard';

import { ClockLabel } from './ClockLabel';
import { TempoDialog } from './TempoDialog';
import { getDraggedTempo } from './tempoInput';

const HOST_TEMPO_REASON = 'The host sets the tempo. Change it there.';
const DRAG_THRESHOLD = 6;

/** `decimalFontSize` makes a tempo such as 174.5 fit the same width. */
const SIZES = {
  large: { width: 84, numeralHeight: 46, labelHeight: 28, fontSize: 34, decimalFontSize: 28 },
  small: { width: 80, numeralHeight: 38, labelHeight: 20, fontSize: 30, decimalFontSize: 26 },
};

interface TempoProps {
  tempo: number;
  children: ReactNode;
}

/** Stays undimmed, unlike other disabled controls, because the number is still worth reading. */
function HostTempo({ tempo, children }: TempoProps) {
  const { showToast } = useControlEnvironment();
  return (
    <Touchable
      aria-label="Tempo"
      aria-valuetext={`${tempo} BPM`}
      aria-disabled
      accessibilityHint={HOST_TEMPO_REASON}
      onPress={() => showToast({ tone: 'info', message: HOST_TEMPO_REASON })}
    >
      {children}
    </Touchable>
  );
}

/** A drag changes the tempo, and a tap opens the dialog. */
function EditableTempo({ tempo, children }: TempoProps) {
  const { haptics } = useControlEnvironment();
  const presentOverlay = useOverlayPresenter();
  const setTempo = usePlaybackStore((state) => state.setTempo);
  const [dragGuard] = useState(createDragGuard);
  const [startTempo, setStartTempo] = useState<number | null>(null);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onStart(() => {
      dragGuard.startDrag();
      setStartTempo(tempo);
    })
    .onUpdate(({ translationX, translationY }) => {
      if (startTempo === null) return;
      const draggedTempo = getDraggedTempo(startTempo, translationX, translationY);
      if (draggedTempo === tempo) return;
      setTempo(draggedTempo);
      haptics.playSelection();
    })
    .onEnd(() => {
      dragGuard.endDrag();
      setStartTempo(null);
    });

  async function openDialog() {
    if (dragGuard.isPressSuppressed()) return;
    const enteredTempo = await presentOverlay<number>((close) => (
      <TempoDialog initialTempo={tempo} onClose={close} />
    ));
    if (enteredTempo !== null) setTempo(enteredTempo);
  }

  const adjustableProps = createAdjustableProps({
    label: 'Tempo',
    value: tempo,
    unit: ' BPM',
    range: RANGES.tempo,
    increment: 1,
    onChange: setTempo,
  });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        {/* The default `role` would override the adjustable `accessibilityRole`. */}
        <Touchable {...adjustableProps} role={undefined} onPress={() => void openDialog()}>
          {children}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

/** The clock's tempo above the clock's name. */
export function TempoControl({ size }: { size: keyof typeof SIZES }) {
  const { width, numeralHeight, labelHeight, fontSize, decimalFontSize } = SIZES[size];
  const tempo = usePlaybackStore((state) => Number(formatTempo(state.tempo)));
  const isHostClock = usePlaybackStore((state) => state.clockKind === 'host');
  const Tempo = isHostClock ? HostTempo : EditableTempo;
  return (
    <Box width={width} flexShrink={1} paddingLeft="xxs">
      <Tempo tempo={tempo}>
        <Box height={numeralHeight} justifyContent="flex-end">
          <Text
            variant="numeral"
            fontSize={Number.isInteger(tempo) ? fontSize : decimalFontSize}
            maxFontSizeMultiplier={1}
            numberOfLines={1}
            isTabular
          >
            {tempo}
          </Text>
        </Box>
      </Tempo>
      <ClockLabel height={labelHeight} />
    </Box>
  );
}
