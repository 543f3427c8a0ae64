import { Box } from '@/src/components/Box';
import { EmptyState } from '@/src/components/EmptyState';
import { ScreenScrollView } from '@/src/components/Screen';
import { FittedThumbnail } from '@/src/components/steps/FittedThumbnail';
import { findPattern } from '@/src/project/lookup';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { useProjectStore } from '@/src/stores/projectHooks';

import { DividerSection } from './DividerSection';
import { MeterSection } from './MeterSection';
import { PatternActions } from './PatternActions';
import { SwingSection } from './SwingSection';

export function PatternSettingsScreen({ slot }: { slot: number }) {
  const pattern = useProjectStore((state) => findPattern(state.project, slot));

  if (pattern === undefined) {
    return (
      <ProjectScreen title="Pattern">
        <ScreenScrollView>
          <EmptyState
            icon="compactLayout"
            title="Empty slot"
            message="Go back and tap the slot to start a pattern in it."
          />
        </ScreenScrollView>
      </ProjectScreen>
    );
  }

  return (
    <ProjectScreen title={`Pattern ${slot}`}>
      <ScreenScrollView>
        <Box padding="m" borderRadius="card" backgroundColor="card">
          <FittedThumbnail
            pattern={pattern}
            height={54}
            rowCount={4}
            columnCount={pattern.stepCount}
          />
        </Box>
        <MeterSection pattern={pattern} />
        <DividerSection pattern={pattern} />
        <SwingSection pattern={pattern} />
        <PatternActions pattern={pattern} />
      </ScreenScrollView>
    </ProjectScreen>
  );
}
