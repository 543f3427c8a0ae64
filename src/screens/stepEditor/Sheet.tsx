import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/src/components/Box';
import { GlassButton } from '@/src/components/GlassButton';
import { HeaderBar, type HeaderBarProps } from '@/src/components/HeaderBar';
import { useRootSize } from '@/src/hooks/useRootSize';
import { SPRING, useAppTheme } from '@/src/theme/theme';

const SHEET_SPRING = { ...SPRING, overshootClamping: true };

/** The sheet follows only a vertical drag, which leaves a horizontal one to the sliders. */
const PAN_ACTIVE_OFFSET_Y: [number, number] = [-12, 12];
const PAN_FAIL_OFFSET_X: [number, number] = [-12, 12];

interface SheetProps extends HeaderBarProps {
  /** The accessibility label, which also names the Close button. */
  label: string;
  maxWidth: number;
  /** Excludes the home indicator's inset. */
  maxHeight: number;
  /** Called once the sheet has left the screen. */
  onClose: () => void;
  footer: ReactNode;
  /** A `BottomSheetScrollView`. */
  children: ReactNode;
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { colors } = useAppTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

function Handle() {
  return (
    <Box alignItems="center" paddingTop="s">
      <Box width={36} height={5} borderRadius="round" backgroundColor="separator" />
    </Box>
  );
}

/** A centered bottom sheet whose header and footer stay in view while its content scrolls. */
export function Sheet(props: SheetProps) {
  const { label, maxWidth, maxHeight, onClose, trailing, footer, children, ...header } = props;
  const { colors, borderRadii, spacing } = useAppTheme();
  const rootSize = useRootSize();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [hasOpened, setHasOpened] = useState(false);

  const paddingBottom = Math.max(insets.bottom, spacing.s);
  const marginHorizontal = Math.max(insets.left, insets.right, (rootSize.width - maxWidth) / 2);
  const height = Math.min(maxHeight + paddingBottom, rootSize.height - insets.top - spacing.s);
  const snapPoints = useMemo(() => [height], [height]);

  function closeSheet() {
    // `BottomSheet` ignores `close` until it has measured itself.
    if (hasOpened) sheetRef.current?.close();
    else onClose();
  }

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={closeSheet}
      style={styles.overlay}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose
        activeOffsetY={PAN_ACTIVE_OFFSET_Y}
        failOffsetX={PAN_FAIL_OFFSET_X}
        animationConfigs={SHEET_SPRING}
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={{ marginHorizontal, borderRadius: borderRadii.menu, backgroundColor: colors.card }}
        onChange={() => setHasOpened(true)}
        onClose={onClose}
      >
        <HeaderBar
          {...header}
          trailing={
            <>
              {trailing}
              <GlassButton
                label={`Close ${label.toLowerCase()}`}
                icon="close"
                iconColor="text"
                onPress={closeSheet}
              />
            </>
          }
        />
        {children}
        <Box paddingTop="s" paddingHorizontal="l" style={{ paddingBottom }}>
          {footer}
        </Box>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0 } });
