import { getTrackColor } from '@/src/theme/trackColors';

import { Box } from '../Box';

export function TrackDot({ trackIndex }: { trackIndex: number }) {
  return (
    <Box
      width={10}
      height={10}
      borderRadius="round"
      style={{ backgroundColor: getTrackColor(trackIndex) }}
    />
  );
}
