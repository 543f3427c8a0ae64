import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { DEFAULT_VELOCITY } from '@/src/project/defaults';
import type { TrackLocation } from '@/src/project/lookup';
import { getScalePitch } from '@/src/project/scales';
import { deleteTrack } from '@/src/project/trackEdits';
import { getDrumNote } from '@/src/project/trackNote';
import type { Track } from '@/src/project/trackSchema';
import { OutputBanner } from '@/src/screens/shared/OutputBanner';
import { useIsStandalone, useServices } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

const ROOT_DEGREE = 1;

function TestNoteRow({ track }: { track: Track }) {
  const { dispatcher, haptics } = useServices();
  const mapping = useProjectStore((state) => state.project.activeMapping);
  const isScaleMode = track.noteMode === 'scale';
  const note = isScaleMode ? getScalePitch(track, ROOT_DEGREE) : getDrumNote(track, mapping);

  function sendTestNote() {
    dispatcher.sendPreviewNote(track.channel, note, DEFAULT_VELOCITY);
    haptics.playImpact();
  }

  return <Row title="Send test note" titleColor="accent" icon="note" onPress={sendTestNote} />;
}

export function TrackActions({ track, pattern }: Pick<TrackLocation, 'track' | 'pattern'>) {
  const dialogs = useDialogs();
  const { openScreen, goBack } = useProjectNavigation();
  const editProject = useProjectStore((state) => state.editProject);
  const isStandalone = useIsStandalone();
  const isOnlyTrack = pattern.tracks.length === 1;

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${track.name}”?`,
      message: `Its steps, locks and settings in pattern ${pattern.slot} will be lost.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    editProject((draft) => deleteTrack(draft, track.id));
    goBack();
  }

  return (
    <>
      <Section>
        <Row
          title="Randomizer"
          icon="random"
          indicator="chevron"
          onPress={() => openScreen({ screen: 'randomizer', trackId: track.id })}
        />
        <TestNoteRow track={track} />
      </Section>
      {isStandalone && <OutputBanner hasMargin={false} />}
      <Section>
        <Row
          title="Delete track"
          titleColor="destructive"
          icon="delete"
          disabledReason={isOnlyTrack ? 'A pattern needs at least one track.' : undefined}
          onPress={() => void confirmDeletion()}
        />
      </Section>
    </>
  );
}
