import { SwitchRow } from '@/src/components/list/controlRows';
import { Section } from '@/src/components/list/Section';
import { enterScaleMode, leaveScaleMode } from '@/src/project/noteModeEdits';
import type { Track } from '@/src/project/trackSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

import { describeScale } from './describeScale';
import { DrumNoteRows } from './DrumNoteRows';
import { ScaleRows } from './ScaleRows';

export function NoteSourceSection({ track }: { track: Track }) {
  const editTrack = useProjectStore((state) => state.editTrack);
  const mapping = useProjectStore((state) => state.project.activeMapping);
  const isScaleMode = track.noteMode === 'scale';

  function setScaleMode(isEnabled: boolean) {
    const changeMode = isEnabled ? enterScaleMode : leaveScaleMode;
    editTrack(track.id, (draft) => changeMode(draft, mapping));
  }

  return (
    <Section title="Note source" footer={isScaleMode ? describeScale(track) : undefined}>
      <SwitchRow label="Scale mode" value={isScaleMode} onChange={setScaleMode} />
      {isScaleMode ? <ScaleRows track={track} /> : <DrumNoteRows track={track} mapping={mapping} />}
    </Section>
  );
}
