import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/src/hooks/useEntranceStyle';
import { useIsShortWindow } from '@/src/hooks/useRootSize';
import { useAppTheme } from '@/src/theme/theme';

import { Box } from '../Box';
import { Button } from '../Button';
import { Text } from '../Text';

interface DialogProps {
  title: string;
  /** The button beside Cancel. */
  action?: ReactNode;
  onCancel: () => void;
  /** Set it while the dialog holds typed text, which a stray tap outside must not discard. */
  ignoresOutsideTap?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A centered card that stays above the keyboard and scrolls its content when space is short. */
export function Dialog({
  title,
  action,
  onCancel,
  ignoresOutsideTap,
  scrollViewRef,
  children,
}: DialogProps) {
  const { colors, shadows, borderRadii, spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const gap = useIsShortWindow() ? spacing.s : spacing.l;
  const scrimEntrance = useEntranceStyle();
  const cardEntrance = useEntranceStyle({ initialScale: 1.08 });
  const card = {
    gap,
    paddingVertical: gap,
    marginTop: insets.top + spacing.s,
    marginBottom: insets.bottom + gap,
    borderRadius: borderRadii.menu,
    backgroundColor: colors.elevated,
    boxShadow: shadows.overlay,
  };

  return (
    // The keyboard covers the bottom inset, which the card's margin already includes.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimEntrance]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={ignoresOutsideTap ? undefined : onCancel}
        />
      </Animated.View>
      <Animated.View role="dialog" aria-label={title} style={[styles.card, card, cardEntrance]}>
        <Text
          variant="headline"
          role="heading"
          textAlign="center"
          paddingHorizontal="l"
          paddingTop="xs"
        >
          {title}
        </Text>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <Box flexDirection="row" gap="s" paddingHorizontal="l">
          <Button label="Cancel" variant="neutral" isFlexible onPress={onCancel} />
          {action}
        </Box>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: 340, maxWidth: '92%', maxHeight: 600, flexShrink: 1 },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: 16 },
});
