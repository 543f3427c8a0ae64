import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { findMappingPreset } from '@/src/mapping/bundledMappings';
import { copyPresetFields } from '@/src/mapping/presetEdits';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { activateMapping } from '@/src/project/mappingEdits';
import type { Mapping } from '@/src/project/projectSchema';
import { FALLBACK_NOTE } from '@/src/project/trackNote';
import { useMappingStore } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

function ProjectCopySection({ mapping }: { mapping: Mapping }) {
  const addPreset = useMappingStore((state) => state.addPreset);
  const editProject = useProjectStore((state) => state.editProject);

  function saveCopy() {
    const preset = addPreset(copyPresetFields(mapping));
    editProject((draft) => activateMapping(draft, preset));
  }

  return (
    <Section footer="The original preset is gone from your library. The project still plays its own copy.">
      <Row title="Active" value={mapping.name} />
      <Row title="Save to My presets" titleColor="accent" onPress={saveCopy} />
    </Section>
  );
}

/** Names the project's mapping above the list, however far down its own row is. */
export function ActiveMappingSection() {
  const { openScreen } = useProjectNavigation();
  const activeMappingId = useProjectStore((state) => state.project.activeMappingId);
  const activeMapping = useProjectStore((state) => state.project.activeMapping);
  const preset = useMappingStore((state) => findMappingPreset(state.presets, activeMappingId));

  if (preset !== undefined) {
    return (
      <Section>
        <Row
          title="Active"
          value={preset.name}
          indicator="chevron"
          onPress={() => openScreen({ screen: 'mapping', presetId: preset.id })}
        />
      </Section>
    );
  }
  if (activeMapping !== null) return <ProjectCopySection mapping={activeMapping} />;
  return (
    <Section footer={`Mapped tracks play note ${FALLBACK_NOTE} until you set a preset active.`}>
      <Row title="Active" value="None" />
    </Section>
  );
}
