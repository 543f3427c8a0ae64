import { PickerRow } from '@/src/components/list/controlRows';
import { Row } from '@/src/components/list/Row';
import { isBundledMapping } from '@/src/mapping/bundledMappings';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { createChannelPicker } from '@/src/screens/shared/midiPickers';
import { useMappingStore } from '@/src/stores/appHooks';

const TITLE = 'Default channel';

export function DefaultChannelRow({ preset }: { preset: MappingPreset }) {
  const updatePreset = useMappingStore((state) => state.updatePreset);
  if (isBundledMapping(preset.id)) {
    return <Row title={TITLE} value={String(preset.defaultChannel ?? 'See its manual')} />;
  }

  const { options, columnCount } = createChannelPicker(preset.defaultChannel);
  return (
    <PickerRow<number | 'none'>
      title={TITLE}
      options={[...options, { value: 'none', label: 'None' }]}
      columnCount={columnCount}
      value={preset.defaultChannel ?? 'none'}
      onChange={(channel) =>
        updatePreset({ ...preset, defaultChannel: channel === 'none' ? null : channel })
      }
    />
  );
}
