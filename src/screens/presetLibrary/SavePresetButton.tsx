import { Button } from '@/src/components/Button';
import { GlassButton } from '@/src/components/GlassButton';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { truncateName } from '@/src/project/names';
import type { Pattern } from '@/src/project/projectSchema';
import { usePatternPresetStore, useToastStore } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

interface SavePresetButtonProps {
  pattern: Pattern;
  placement: 'header' | 'footer';
}

export function SavePresetButton({ pattern, placement }: SavePresetButtonProps) {
  const dialogs = useDialogs();
  const projectName = useProjectStore((state) => state.project.name);
  const addPreset = usePatternPresetStore((state) => state.addPreset);
  const showToast = useToastStore((state) => state.showToast);
  const label = `Save pattern ${pattern.slot} as preset`;

  async function savePreset() {
    const name = await dialogs.promptName({
      title: label,
      initialName: truncateName(`${projectName} ${pattern.slot}`),
      confirmLabel: 'Save',
    });
    if (name === null) return;
    const preset = addPreset({ name, createdAt: new Date().toISOString(), data: pattern });
    showToast({ tone: 'success', message: `Saved “${preset.name}”` });
  }

  return placement === 'header' ? (
    <GlassButton label={label} icon="add" onPress={() => void savePreset()} />
  ) : (
    <Button label={label} icon="preset" onPress={() => void savePreset()} />
  );
}
