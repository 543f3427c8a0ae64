import { Box } from '@/src/components/Box';
import { HeaderBar } from '@/src/components/HeaderBar';
import { getPattern, isSongActive } from '@/src/project/lookup';
import type { Pattern } from '@/src/project/projectSchema';
import { OutputBanner } from '@/src/screens/shared/OutputBanner';
import { formatCount } from '@/src/screens/shared/textFormat';
import { UndoButton } from '@/src/screens/shared/UndoButton';
import { useIsStandalone } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

import type { ScreenLayout } from '../screenLayout';
import { SlotPicker } from '../slots/SlotPicker';
import { SlotRow } from '../slots/SlotRow';

import { CloseProjectButton } from './CloseProjectButton';
import { MoreMenu } from './MoreMenu';
import { SongIndicator } from './SongIndicator';

function formatPatternSummary({ tsNum, tsDen, clockDivider, stepCount }: Pattern): string {
  return `${tsNum}/${tsDen} · ${clockDivider} · ${formatCount(stepCount, 'step')}`;
}

/** The title bar, the output banner, the slots and the song indicator. */
export function TallHeader({ slot, layout }: { slot: number; layout: ScreenLayout }) {
  const { isTablet, isHeaderCondensed, panelPlacement } = layout;
  const isStandalone = useIsStandalone();
  const name = useProjectStore((state) => state.project.name);
  const summary = useProjectStore(({ project }) => formatPatternSummary(getPattern(project, slot)));
  const isSongOn = useProjectStore((state) => isSongActive(state.project.song));
  const hasRoomForBanner = isTablet || panelPlacement === null;
  // Beside the slot picker and the song chip, only a few letters of the title would fit.
  const hasSongChip = isHeaderCondensed && isSongOn;
  const titles = hasSongChip && !isTablet ? {} : { title: name, subtitle: summary };

  return (
    <>
      <HeaderBar
        {...titles}
        leading={
          <>
            {isStandalone && <CloseProjectButton />}
            {isHeaderCondensed && <SlotPicker slot={slot} />}
            {hasSongChip && <SongIndicator appearance="chip" />}
          </>
        }
        trailing={
          <>
            <UndoButton slot={slot} />
            <MoreMenu slot={slot} />
          </>
        }
      />
      {!isHeaderCondensed && (
        <Box paddingHorizontal={isTablet ? 'm' : 's'} paddingVertical="xs">
          {isStandalone && hasRoomForBanner && <OutputBanner />}
          <SlotRow hasThumbnails={isTablet} />
          {isSongOn && <SongIndicator appearance="bar" />}
        </Box>
      )}
    </>
  );
}
