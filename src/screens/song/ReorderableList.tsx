import { useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';

import { useContentMargin, useScreenScrollProps } from '@/src/components/Screen';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { SPRING, TOUCH_TARGET } from '@/src/theme/theme';

/** Tolerates the movement of a tap on the switches that share the handles' column. */
const DRAG_ACTIVATION_DISTANCE = 6;
const UNREACHABLE_DISTANCE = 10_000;

/** The list ignores touches until a dropped row has settled, so the spring ends on arrival. */
const DROP_SPRING = { ...SPRING, overshootClamping: true };

/** A screen's list whose rows end in a `ReorderHandle`. That column drags, and the rest scrolls. */
export function ReorderableList<Item>(props: DraggableFlatListProps<Item>) {
  const { haptics } = useControlEnvironment();
  const handleColumn = { right: 0, width: useContentMargin() + TOUCH_TARGET };

  // Scrolling waits for this gesture, which never activates. Otherwise the scroll view would win
  // a fast drag, and the row would stay lifted.
  const [waitFor] = useState<RefObject<GestureType | undefined>>({ current: undefined });
  const scrollBlocker = Gesture.Pan()
    .minDistance(UNREACHABLE_DISTANCE)
    .hitSlop(handleColumn)
    .withRef(waitFor);
  const scrollProps = { ...useScreenScrollProps(), waitFor };

  return (
    <GestureDetector gesture={scrollBlocker}>
      <View collapsable={false} style={styles.fill}>
        <DraggableFlatList
          {...scrollProps}
          containerStyle={styles.fill}
          style={styles.scrollView}
          activationDistance={DRAG_ACTIVATION_DISTANCE}
          dragHitSlop={handleColumn}
          animationConfig={DROP_SPRING}
          onDragBegin={() => haptics.playImpact()}
          onPlaceholderIndexChange={() => haptics.playSelection()}
          {...props}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Rows are measured against their containing blocks. If the scroll view were one, a browser
  // would subtract its scroll offset, and a row of a scrolled list would drop at the wrong index.
  scrollView: { position: 'static', transform: 'none' },
});
