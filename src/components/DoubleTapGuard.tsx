import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;

/**
 * Covers its parent for a moment whenever `contentKey` changes, so that the second tap of a double
 * tap does not reach the control that the first one put under the finger.
 */
export function DoubleTapGuard({ contentKey }: { contentKey: string | number | undefined }) {
  const [settledKey, setSettledKey] = useState(contentKey);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  if (contentKey === settledKey) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
