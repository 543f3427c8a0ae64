import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { describeMessage, formatMessageTime } from '@/src/midi/messageText';
import type { LoggedMessage } from '@/src/services/midi';
import { useAppTheme } from '@/src/theme/theme';

interface MessageRowProps {
  message: LoggedMessage;
  height: number;
}

export const MessageRow = memo(function MessageRow({ message, height }: MessageRowProps) {
  const { colors, borderRadii } = useAppTheme();
  const { title, summary, bytes, accessibilityLabel, isNoteOff } = describeMessage(message);
  return (
    <View
      accessible
      role="listitem"
      aria-label={accessibilityLabel}
      style={[styles.row, { height, borderBottomColor: colors.separator }]}
    >
      <Text variant="footnote" isTabular style={styles.time}>
        {formatMessageTime(message.timeSeconds)}
      </Text>
      <View style={styles.description}>
        <Text variant="subhead" color={isNoteOff ? 'secondaryText' : 'text'} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="footnote" numberOfLines={1} adjustsFontSizeToFit>
          {summary}
        </Text>
      </View>
      <View
        style={[styles.bytes, { borderRadius: borderRadii.pill, backgroundColor: colors.control }]}
      >
        <Text variant="footnoteStrong" isTabular>
          {bytes}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  time: { minWidth: 48 },
  description: { flex: 1, gap: 2 },
  bytes: { minWidth: 84, alignItems: 'center', paddingHorizontal: 8, paddingVertical: 6 },
});
