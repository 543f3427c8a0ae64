import { useRef } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { Box } from '../Box';
import type { Option } from '../option';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { Dialog } from './Dialog';

export interface PickerOptions<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** The selected value, which is scrolled into view. */
  value: Value | null;
  /** Lays the options out as a grid; the default is a list. */
  columnCount?: number;
}

interface PickerDialogProps<Value> extends PickerOptions<Value> {
  onClose: (value: Value | null) => void;
}

interface OptionFaceProps {
  option: Option<unknown>;
  isSelected: boolean;
  isListRow: boolean;
}

function OptionFace({ option, isSelected, isListRow }: OptionFaceProps) {
  return (
    <Box
      borderRadius="pill"
      backgroundColor={isSelected ? 'accent' : 'controlStrong'}
      style={[styles.face, isListRow && styles.listFace]}
    >
      <Text
        variant={isSelected ? 'subheadStrong' : 'subhead'}
        color={isSelected ? 'onAccent' : 'text'}
        numberOfLines={isListRow ? 2 : 1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {option.label}
      </Text>
      {option.detail !== undefined && (
        <Text
          variant={isListRow ? 'footnote' : 'caption'}
          color={isSelected ? 'onAccent' : 'secondaryText'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {option.detail}
        </Text>
      )}
    </Box>
  );
}

export function PickerDialog<Value>({
  title,
  options,
  value,
  columnCount = 1,
  onClose,
}: PickerDialogProps<Value>) {
  const { haptics } = useControlEnvironment();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToOption({ nativeEvent }: LayoutChangeEvent) {
    const y = Math.max(0, nativeEvent.layout.y - 1.5 * TOUCH_TARGET);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function selectOption(option: Option<Value>) {
    haptics.playSelection();
    onClose(option.value);
  }

  return (
    <Dialog title={title} onCancel={() => onClose(null)} scrollViewRef={scrollViewRef}>
      <Box role="radiogroup" style={styles.options}>
        {options.map((option, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={[option.label, option.detail].filter(Boolean).join(', ')}
            aria-checked={option.value === value}
            disabledReason={option.disabledReason}
            onPress={() => selectOption(option)}
            onLayout={option.value === value ? scrollToOption : undefined}
            style={[styles.option, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <OptionFace
              option={option}
              isSelected={option.value === value}
              isListRow={columnCount === 1}
            />
          </Touchable>
        ))}
      </Box>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  option: { padding: 2 },
  face: { flexGrow: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  listFace: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
