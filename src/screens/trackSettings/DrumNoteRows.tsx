import { Banner } from '@/src/components/Banner';
import { Box } from '@/src/components/Box';
import { PickerRow } from '@/src/components/list/controlRows';
import { ContentRow, Row } from '@/src/components/list/Row';
import { Separator } from '@/src/components/list/Separator';
import type { Option } from '@/src/components/option';
import { PillGroup } from '@/src/components/PillGroup';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { enterFixedMode, enterMappingMode } from '@/src/project/noteModeEdits';
import { formatNumberedNote } from '@/src/project/noteNames';
import type { Mapping } from '@/src/project/projectSchema';
import { setNoteSource } from '@/src/project/trackEdits';
import { FALLBACK_NOTE, findMappingSlot } from '@/src/project/trackNote';
import type { Track } from '@/src/project/trackSchema';
import { createNotePicker } from '@/src/screens/shared/midiPickers';
import { useProjectStore } from '@/src/stores/projectHooks';

const NOTE_MODE_OPTIONS: Option<Track['noteMode']>[] = [
  { value: 'mapping', label: 'Mapping slot' },
  { value: 'fixed', label: 'Fixed note' },
];

interface DrumNoteRowsProps {
  track: Track;
  mapping: Mapping | null;
}

function FixedNoteRow({ track, mapping }: DrumNoteRowsProps) {
  const editTrack = useProjectStore((state) => state.editTrack);
  return (
    <PickerRow
      {...createNotePicker(track.note)}
      valueLabel={formatNumberedNote(track.note)}
      onChange={(note) => editTrack(track.id, (draft) => setNoteSource(draft, { note }, mapping))}
    />
  );
}

function MissingSlotWarning({ mapping }: { mapping: Mapping | null }) {
  const message =
    mapping === null
      ? `No mapping preset is active, so note ${FALLBACK_NOTE} plays. Choose a preset.`
      : `This track’s slot isn’t in the preset, so note ${FALLBACK_NOTE} plays. Choose another slot.`;
  return (
    <Box paddingHorizontal="s" paddingBottom="s">
      <Banner tone="warning" message={message} />
    </Box>
  );
}

function MappingRows({ track, mapping }: DrumNoteRowsProps) {
  const { openScreen } = useProjectNavigation();
  const editTrack = useProjectStore((state) => state.editTrack);
  const slot = findMappingSlot(track, mapping);

  function selectMappingSlot(mappingSlot: number) {
    editTrack(track.id, (draft) => setNoteSource(draft, { mappingSlot }, mapping));
  }

  return (
    <>
      <Row
        title="Preset"
        value={mapping?.name ?? 'None'}
        indicator="chevron"
        onPress={() => openScreen({ screen: 'mappings' })}
      />
      {mapping !== null && (
        <>
          <Separator isInset />
          <PickerRow
            title="Slot"
            options={mapping.slots.map(({ label, note }, value) => ({
              value,
              label,
              detail: formatNumberedNote(note),
            }))}
            value={track.mappingSlot}
            valueLabel={slot ? `${slot.label} · ${slot.note}` : 'Missing'}
            onChange={selectMappingSlot}
          />
        </>
      )}
      {slot === undefined && <MissingSlotWarning mapping={mapping} />}
    </>
  );
}

/** The rows of a track that plays one note: a fixed one, or that of a mapping slot. */
export function DrumNoteRows({ track, mapping }: DrumNoteRowsProps) {
  const editTrack = useProjectStore((state) => state.editTrack);
  const SourceRows = track.noteMode === 'fixed' ? FixedNoteRow : MappingRows;

  function setNoteMode(noteMode: Track['noteMode']) {
    const enterMode = noteMode === 'fixed' ? enterFixedMode : enterMappingMode;
    editTrack(track.id, (draft) => enterMode(draft, mapping));
  }

  return (
    <>
      <ContentRow>
        <PillGroup
          label="Note source"
          options={NOTE_MODE_OPTIONS}
          value={track.noteMode}
          onChange={setNoteMode}
        />
      </ContentRow>
      <Separator isInset />
      <SourceRows track={track} mapping={mapping} />
    </>
  );
}
