import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { createStep } from '@/src/project/defaults';
import type { Pattern } from '@/src/project/projectSchema';
import type { Step } from '@/src/project/trackSchema';
import { usePatternCopy } from '@/src/screens/shared/usePatternCopy';
import { useSlotPicker } from '@/src/screens/shared/useSlotPicker';
import { useToastStore } from '@/src/stores/appHooks';
import { useProjectStores } from '@/src/stores/projectHooks';

function resetSteps(steps: Step[]): void {
  for (const step of steps) Object.assign(step, createStep());
}

function ClearPatternRow({ pattern }: { pattern: Pattern }) {
  const dialogs = useDialogs();
  const { stepEditor } = useProjectStores();
  const showToast = useToastStore((state) => state.showToast);

  async function clearPattern() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Clear pattern ${pattern.slot}?`,
      message: 'All of its hits, locks and pins will be lost. The tracks and their settings stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const track of pattern.tracks) stepEditor.editSteps(track.id, resetSteps);
    showToast({ tone: 'success', message: `Pattern ${pattern.slot} cleared` });
  }

  return (
    <Row
      title="Clear pattern"
      titleColor="destructive"
      icon="clear"
      onPress={() => void clearPattern()}
    />
  );
}

export function PatternActions({ pattern }: { pattern: Pattern }) {
  const { openScreen } = useProjectNavigation();
  const pickSlot = useSlotPicker();
  const { copyToSlot, duplicatePattern, duplicateDisabledReason } = usePatternCopy(pattern.slot);

  async function copyToPickedSlot() {
    const slot = await pickSlot({ title: 'Copy to slot', excludedSlot: pattern.slot });
    if (slot !== null) copyToSlot(slot);
  }

  return (
    <Section>
      <Row
        title="Copy to slot"
        icon="duplicate"
        indicator="chevron"
        onPress={() => void copyToPickedSlot()}
      />
      <Row
        title="Preset library"
        icon="preset"
        indicator="chevron"
        onPress={() => openScreen({ screen: 'presets', slot: pattern.slot })}
      />
      <Row
        title="Duplicate pattern"
        titleColor="accent"
        icon="add"
        disabledReason={duplicateDisabledReason}
        onPress={duplicatePattern}
      />
      <ClearPatternRow pattern={pattern} />
    </Section>
  );
}
