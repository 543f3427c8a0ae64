import { useState } from 'react';

import { Box } from '@/src/components/Box';
import { GlassButton } from '@/src/components/GlassButton';
import type { Option } from '@/src/components/option';
import { PillGroup } from '@/src/components/PillGroup';
import { ScreenScrollView, useContentMargin } from '@/src/components/Screen';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { formatCount } from '@/src/screens/shared/textFormat';
import { MONITOR_CAPACITY, type MessageDirection } from '@/src/services/midi';
import { useMonitorStore } from '@/src/stores/appHooks';

import { EmptyMonitor } from './EmptyMonitor';
import { MessageList } from './MessageList';
import { useMessagePolling } from './useMessagePolling';

const DIRECTION_OPTIONS: Option<MessageDirection>[] = [
  { value: 'sent', label: 'Sent' },
  { value: 'received', label: 'Received' },
];

function formatMessageCount(messageCount: number): string {
  const text = formatCount(messageCount, 'message');
  return messageCount === MONITOR_CAPACITY ? `Last ${text}` : text;
}

export function MidiMonitorScreen() {
  const [direction, setDirection] = useState<MessageDirection>('sent');
  const [isPaused, setIsPaused] = useState(false);
  const messageCount = useMonitorStore((state) => state[direction].messages.length);
  const clearMessages = useMonitorStore((state) => state.clearMessages);
  const paddingHorizontal = useContentMargin();
  useMessagePolling(direction, isPaused);

  return (
    <ProjectScreen
      title="MIDI monitor"
      subtitle={isPaused ? 'Paused' : formatMessageCount(messageCount)}
      background="background"
    >
      <Box flexDirection="row" gap="s" paddingVertical="xs" style={{ paddingHorizontal }}>
        <Box flex={1}>
          <PillGroup
            label="Messages"
            options={DIRECTION_OPTIONS}
            value={direction}
            onChange={setDirection}
          />
        </Box>
        <GlassButton
          label={isPaused ? 'Resume monitor' : 'Pause monitor'}
          icon="pause"
          isActive={isPaused}
          onPress={() => setIsPaused(!isPaused)}
        />
        <GlassButton
          label="Clear messages"
          icon="delete"
          disabledReason={messageCount === 0 ? 'There are no messages to clear.' : undefined}
          onPress={() => clearMessages(direction)}
        />
      </Box>
      {messageCount === 0 ? (
        <ScreenScrollView>
          <EmptyMonitor
            direction={direction}
            isPaused={isPaused}
            onResume={() => setIsPaused(false)}
          />
        </ScreenScrollView>
      ) : (
        <MessageList key={direction} direction={direction} />
      )}
    </ProjectScreen>
  );
}
