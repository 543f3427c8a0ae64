import { Icon } from '@/src/components/Icon';
import { PickerRow } from '@/src/components/list/controlRows';
import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { findMappedChannel, setMappedChannel } from '@/src/mapping/mappedChannels';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { listMappedTracks } from '@/src/project/mappingEdits';
import { FALLBACK_NOTE, isMappingSlotMissing } from '@/src/project/trackNote';
import { createChannelPicker } from '@/src/screens/shared/midiPickers';
import { formatCount } from '@/src/screens/shared/textFormat';
import { useProjectStore } from '@/src/stores/projectHooks';

/** The tracks that play the active `preset`: their channel, and how many of them lack a slot. */
export function MappedTracksSection({ preset }: { preset: MappingPreset }) {
  const project = useProjectStore((state) => state.project);
  const editProject = useProjectStore((state) => state.editProject);
  const tracks = listMappedTracks(project);
  if (tracks.length === 0) return null;

  const { defaultChannel } = preset;
  const mappedChannel = findMappedChannel(project);
  const missingSlotCount = tracks.filter((track) => isMappingSlotMissing(track, preset)).length;

  function setChannel(channel: number) {
    editProject((draft) => setMappedChannel(draft, channel));
  }

  return (
    <Section
      title={`Mapped tracks · ${tracks.length}`}
      footer="Applies in every pattern. Fixed-note and scale tracks keep their own channel."
    >
      {missingSlotCount > 0 && (
        <Row
          title={`${formatCount(missingSlotCount, 'track')} without a slot`}
          subtitle={`Note ${FALLBACK_NOTE} plays until you choose a slot in Track settings.`}
          leading={<Icon name="warning" color="warning" />}
        />
      )}
      <PickerRow
        {...createChannelPicker(mappedChannel)}
        title="Channel for all"
        valueLabel={mappedChannel === null ? 'Mixed' : undefined}
        onChange={setChannel}
      />
      {defaultChannel !== null && defaultChannel !== mappedChannel && (
        <Row
          title={`Use default channel ${defaultChannel}`}
          titleColor="accent"
          onPress={() => setChannel(defaultChannel)}
        />
      )}
    </Section>
  );
}
