import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/src/components/Box';
import type { MenuItem } from '@/src/components/overlays/Menu';

import { Toolbar } from './Toolbar';
import { Transport } from './Transport';

/** From this width on, the toolbar and the transport sit side by side at about their phone size. */
const MIN_SINGLE_ROW_WIDTH = 740;

export function BottomBar({
  width,
  toolbarActions,
}: {
  width: number;
  toolbarActions: MenuItem[];
}) {
  const insets = useSafeAreaInsets();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <Box
      backgroundColor="card"
      borderColor="separator"
      borderTopWidth={StyleSheet.hairlineWidth}
      style={[isSingleRow && styles.singleRow, { paddingBottom: insets.bottom }]}
    >
      <Box style={isSingleRow && styles.half}>
        <Toolbar actions={toolbarActions} />
      </Box>
      {!isSingleRow && <Box height={StyleSheet.hairlineWidth} backgroundColor="separator" />}
      <Box style={isSingleRow && styles.half}>
        <Transport />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  half: { flex: 1, maxWidth: 400 },
});
