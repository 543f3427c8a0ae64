import { Box } from '@/src/components/Box';
import { PatternThumbnail } from '@/src/components/steps/PatternThumbnail';
import { findPattern } from '@/src/project/lookup';
import { createPatternPreview } from '@/src/project/patternPreview';
import { useProjectStore } from '@/src/stores/projectHooks';

const COLUMN_COUNT = 8;
const ROW_COUNT = 4;

/** The opening steps of the pattern in `slot`; nothing for an empty slot. */
export function SlotThumbnail({ slot }: { slot: number }) {
  const pattern = useProjectStore(({ project }) => findPattern(project, slot));
  if (pattern === undefined) return null;
  return (
    <Box marginLeft="s" padding="xs" backgroundColor="background" style={{ borderRadius: 6 }}>
      <PatternThumbnail
        rows={createPatternPreview(pattern, COLUMN_COUNT)}
        columnCount={COLUMN_COUNT}
        rowCount={ROW_COUNT}
        width={46}
        height={24}
      />
    </Box>
  );
}
