import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_FRAMED_WINDOW_WIDTH = 1000;

interface PhoneFrameProps extends PropsWithChildren {
  /** Shown beside the phone, and only in a desktop window. */
  sidePanel?: ReactNode;
}

/** Shows `children` at phone size in a desktop window, and full size in a smaller one. */
export function PhoneFrame({ sidePanel, children }: PhoneFrameProps) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View style={[styles.fullSize, isFramed && styles.backdrop]}>
      <View style={isFramed ? styles.phone : styles.fullSize}>{children}</View>
      {isFramed && sidePanel}
    </View>
  );
}

const styles = StyleSheet.create({
  fullSize: { flex: 1, userSelect: 'none' },
  backdrop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 12,
    backgroundColor: '#7F7F84',
  },
  phone: {
    width: 393,
    height: '100%',
    maxHeight: 852,
    borderRadius: 24,
    overflow: 'hidden',
    boxShadow: '0 16px 60px rgba(0, 0, 0, 0.35)',
  },
});
