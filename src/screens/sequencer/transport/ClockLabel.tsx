import { useEffect, useState } from 'react';

import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useProjectNavigation } from '@/src/navigation/navigation';
import type { ClockKind } from '@/src/project/options';
import { usePlaybackStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

const CLOCK_NAMES: Record<ClockKind, string> = { internal: 'Internal', host: 'Host', link: 'Link' };

/** Every Play waits a few milliseconds for its first step, which must not show. */
const WAITING_DELAY_MS = 200;

function useIsWaitingVisible(): boolean {
  const isWaiting = usePlaybackStore((state) => state.isWaiting);
  const [hasDelayElapsed, setDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setDelayElapsed(true), WAITING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setDelayElapsed(false);
    };
  }, [isWaiting]);
  return isWaiting && hasDelayElapsed;
}

/** Names the clock source, or says that playback waits for its bar, and opens MIDI & clock. */
export function ClockLabel({ height }: { height: number }) {
  const { openScreen } = useProjectNavigation();
  const clockKind = usePlaybackStore((state) => state.clockKind);
  const isWaiting = useIsWaitingVisible();
  const clockName = CLOCK_NAMES[clockKind];
  return (
    <Touchable
      aria-label={`Clock source, ${clockName}`}
      aria-valuetext={isWaiting ? 'waiting for the next bar' : undefined}
      hitSlop={{ bottom: TOUCH_TARGET - height }}
      onPress={() => openScreen({ screen: 'midi' })}
      style={{ height }}
    >
      {isWaiting ? (
        <Text variant="captionStrong" color="warning" numberOfLines={1} adjustsFontSizeToFit>
          Waiting…
        </Text>
      ) : (
        <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          BPM ·{' '}
          <Text variant="caption" color={clockKind === 'link' ? 'accent' : 'secondaryText'}>
            {clockName}
          </Text>
        </Text>
      )}
    </Touchable>
  );
}
