import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { countHits } from '@/src/mutation/stepSelection';
import type { TrackLocation } from '@/src/project/lookup';
import type { Step } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';
import { MAX_SNAPSHOT_COUNT } from '@/src/stores/variationStore';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { GenerationThumbnail } from './GenerationThumbnail';

/** The space on each side of a card, which belongs to its touch target. */
export const CARD_MARGIN = 3;

interface GenerationCardProps {
  label: string;
  location: TrackLocation;
  steps: readonly Step[];
  isHeld: boolean;
  /** Whether "Keep variation" would write this generation. */
  isKeepable: boolean;
  onPress: () => void;
}

export function GenerationCard(props: GenerationCardProps) {
  const { label, location, steps, isHeld, isKeepable, onPress } = props;
  const hitCount = countHits(steps, location.track.length);
  return (
    <Touchable
      role="switch"
      aria-label={`Hold variation, ${label}, ${formatCount(hitCount, 'hit')}`}
      aria-checked={isHeld}
      onPress={onPress}
      style={styles.target}
    >
      <Box
        borderRadius="pill"
        borderColor={isHeld ? 'accent' : 'transparent'}
        backgroundColor={isKeepable ? 'accentTint' : 'control'}
        style={styles.card}
      >
        <GenerationThumbnail location={location} steps={steps} />
        <Text
          variant={isKeepable ? 'captionStrong' : 'caption'}
          color={isKeepable ? 'onAccentTint' : 'secondaryText'}
          textAlign="center"
          numberOfLines={1}
        >
          {isHeld ? 'Held' : label}
        </Text>
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: `${100 / MAX_SNAPSHOT_COUNT}%`,
    minHeight: TOUCH_TARGET,
    paddingTop: 4,
    paddingHorizontal: CARD_MARGIN,
  },
  card: { flexGrow: 1, gap: 2, padding: 5, paddingBottom: 2, borderWidth: 1.5 },
});
