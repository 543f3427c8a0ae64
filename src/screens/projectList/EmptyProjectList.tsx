import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { PatternThumbnail } from '@/src/components/steps/PatternThumbnail';
import { useLibraryStore } from '@/src/stores/appHooks';

const ILLUSTRATION_ROWS = [
  'x..x..x...x..x..',
  '....x..x.x..x..x',
  'xxxxx.xxxxxx.xxx',
  '..x.......x...x.',
].map((hits, trackIndex) => ({ hits, trackIndex }));

interface EmptyProjectListProps {
  /** The search that matched nothing; `null` if there are no projects at all. */
  query: string | null;
  onCreate: () => void;
}

export function EmptyProjectList({ query, onCreate }: EmptyProjectListProps) {
  const hasFailed = useLibraryStore((state) => state.status === 'failed');
  const loadLibrary = useLibraryStore((state) => state.loadLibrary);

  if (query !== null) {
    return (
      <EmptyState
        icon="search"
        title="No results"
        message={`No project is named “${query.trim()}”. Check the spelling, or try fewer letters.`}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="warning"
        title="Couldn’t load your projects"
        message="Nothing has been changed or deleted."
        action={<Button label="Try again" onPress={() => void loadLibrary()} />}
      />
    );
  }
  return (
    <EmptyState
      illustration={
        <PatternThumbnail rows={ILLUSTRATION_ROWS} rowCount={4} width={260} height={82} />
      }
      title="No projects yet"
      message="Build a beat here and play it on your drum machines, synths and apps."
      action={<Button label="Create project" onPress={onCreate} />}
    />
  );
}
