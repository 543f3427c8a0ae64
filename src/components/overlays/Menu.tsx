import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/src/hooks/useEntranceStyle';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useRootSize } from '@/src/hooks/useRootSize';
import { clampToRange } from '@/src/project/limits';
import { useAppTheme } from '@/src/theme/theme';

import { Icon } from '../Icon';
import type { IconName } from '../iconTable';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { getMenuLayout, MENU_COLUMN_WIDTH, MENU_PADDING, MENU_ROW_HEIGHT } from './menuLayout';

const EDGE_MARGIN = 8;
const ANCHOR_GAP = 6;

export interface MenuItem {
  label: string;
  icon: IconName;
  onSelect: () => void;
  isDestructive?: boolean;
  /** Makes the item a toggle. */
  isChecked?: boolean;
  disabledReason?: string;
}

interface MenuProps {
  items: readonly MenuItem[];
  anchor: View | null;
  onClose: (item: MenuItem | null) => void;
}

function MenuRow({ item, onPress }: { item: MenuItem; onPress: () => void }) {
  const color = item.isDestructive ? 'destructive' : 'text';
  return (
    <Touchable
      role="menuitem"
      aria-label={item.label}
      aria-checked={item.isChecked}
      disabledReason={item.disabledReason}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={item.icon} size={21} color={color} />
      <Text color={color} style={styles.label}>
        {item.label}
      </Text>
      {item.isChecked && <Icon name="check" size={18} color="accent" />}
    </Touchable>
  );
}

/** Opens below `anchor`, or above it where there is no room, and always inside the safe area. */
export function Menu({ items, anchor, onClose }: MenuProps) {
  const { colors, shadows, borderRadii } = useAppTheme();
  const rootSize = useRootSize();
  const insets = useSafeAreaInsets();
  const containerRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const [anchorFrame, setAnchorFrame] = useState<LayoutRectangle | null>(null);
  const [{ height }, handleMenuLayout] = useLayoutSize();
  const entrance = useEntranceStyle({ initialScale: 0.9 });
  const minTop = insets.top + EDGE_MARGIN;
  const maxBottom = rootSize.height - insets.bottom - EDGE_MARGIN;
  const { columnCount, rowCount, maxHeight } = getMenuLayout(items.length, {
    width: rootSize.width - insets.left - insets.right - 2 * EDGE_MARGIN,
    height: maxBottom - minTop,
  });
  const width = columnCount * MENU_COLUMN_WIDTH;
  const columns = Array.from({ length: columnCount }, (_, index) =>
    items.slice(index * rowCount, (index + 1) * rowCount),
  );

  // A rotation moves the anchor and can change the items.
  const [initialRootWidth] = useState(rootSize.width);
  useEffect(() => {
    if (rootSize.width !== initialRootWidth) onClose(null);
  }, [rootSize.width, initialRootWidth, onClose]);

  function measureAnchor() {
    containerRef.current?.measureInWindow((containerX, containerY) => {
      anchor?.measureInWindow((x, y, anchorWidth, anchorHeight) => {
        setAnchorFrame({
          x: x - containerX,
          y: y - containerY,
          width: anchorWidth,
          height: anchorHeight,
        });
      });
    });
  }

  function getPosition(frame: LayoutRectangle) {
    const topBelow = frame.y + frame.height + ANCHOR_GAP;
    const top = topBelow + height <= maxBottom ? topBelow : frame.y - ANCHOR_GAP - height;
    return {
      top: clampToRange(top, { min: minTop, max: maxBottom - height }),
      left: Math.max(insets.left + EDGE_MARGIN, frame.x + frame.width - width),
    };
  }

  const surface = {
    maxHeight,
    borderRadius: borderRadii.menu,
    backgroundColor: colors.elevated,
    boxShadow: shadows.overlay,
  };
  return (
    <View ref={containerRef} style={StyleSheet.absoluteFill} onLayout={measureAnchor}>
      <Pressable
        role="button"
        aria-label="Close menu"
        style={StyleSheet.absoluteFill}
        onPress={() => onClose(null)}
      />
      <View
        style={[
          styles.menu,
          { width },
          anchorFrame && height > 0 ? getPosition(anchorFrame) : styles.unmeasured,
        ]}
        onLayout={handleMenuLayout}
      >
        <Animated.View role="menu" style={[surface, entrance]}>
          <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.columns}
            onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
          >
            {columns.map((columnItems, columnIndex) => (
              <View key={columnIndex}>
                {columnItems.map((item) => (
                  <MenuRow key={item.label} item={item} onPress={() => onClose(item)} />
                ))}
              </View>
            ))}
          </ScrollView>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute' },
  unmeasured: { opacity: 0 },
  columns: { flexDirection: 'row', paddingVertical: MENU_PADDING },
  row: {
    width: MENU_COLUMN_WIDTH,
    minHeight: MENU_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 18,
  },
  label: { flex: 1 },
});
