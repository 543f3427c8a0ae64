import { StyleSheet } from 'react-native';

import { Box } from '../Box';

export function Separator({ isInset = false }: { isInset?: boolean }) {
  return (
    <Box
      height={StyleSheet.hairlineWidth}
      marginLeft={isInset ? 'l' : 'none'}
      backgroundColor="separator"
    />
  );
}
