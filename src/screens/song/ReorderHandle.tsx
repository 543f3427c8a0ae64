import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { TOUCH_TARGET } from '@/src/theme/theme';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', offset: -1 },
  { name: 'moveDown', label: 'Move down', offset: 1 },
];

interface ReorderHandleProps {
  entryIndex: number;
  entryCount: number;
  onDragStart: () => void;
  /** Called by the VoiceOver actions that replace dragging. */
  onMove: (toIndex: number) => void;
}

/** Starts the drag on touch-down. A `Pressable` may report a short touch only after it has ended. */
export function ReorderHandle({ entryIndex, entryCount, onDragStart, onMove }: ReorderHandleProps) {
  const actions = MOVE_ACTIONS.filter(
    ({ offset }) => entryIndex + offset >= 0 && entryIndex + offset < entryCount,
  );

  function performAction(actionName: string) {
    const action = actions.find(({ name }) => name === actionName);
    if (action !== undefined) onMove(entryIndex + action.offset);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={`Reorder entry ${entryIndex + 1}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={onDragStart}
      style={styles.handle}
    >
      <Icon name="reorder" color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
    userSelect: 'none',
  },
});
