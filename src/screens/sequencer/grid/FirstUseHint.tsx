import { Box } from '@/src/components/Box';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { useIsShortWindow } from '@/src/hooks/useRootSize';
import { countHits } from '@/src/mutation/stepSelection';
import { getPattern } from '@/src/project/lookup';
import type { Pattern } from '@/src/project/projectSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

/** The hint outlasts the first tap, because its second line applies to a step that has a hit. */
const MAX_HIT_COUNT = 3;

function countPatternHits({ tracks }: Pattern): number {
  return tracks.reduce((sum, track) => sum + countHits(track.steps, track.length), 0);
}

export function FirstUseHint({ slot }: { slot: number }) {
  const isShort = useIsShortWindow();
  const isVisible = useProjectStore(
    ({ project }) => countPatternHits(getPattern(project, slot)) <= MAX_HIT_COUNT,
  );
  if (!isVisible) return null;
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="s" padding="s">
      {!isShort && <Icon name="tap" size={34} color="secondaryText" />}
      <Text variant="subhead" color="secondaryText" textAlign="center" lineHeight={21}>
        Tap a step to add a hit.{'\n'}Hold it for velocity, ratchets and more.
      </Text>
    </Box>
  );
}
