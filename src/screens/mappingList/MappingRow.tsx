import { Box } from '@/src/components/Box';
import { Row } from '@/src/components/list/Row';
import { Separator } from '@/src/components/list/Separator';
import type { MenuItem } from '@/src/components/overlays/Menu';
import { MenuButton } from '@/src/components/overlays/MenuButton';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { formatCount } from '@/src/screens/shared/textFormat';
import { useMappingActions } from '@/src/screens/shared/useMappingActions';
import { useToastStore } from '@/src/stores/appHooks';
import { useProjectStore, useProjectStores } from '@/src/stores/projectHooks';

import { describeSetup } from './describeSetup';

interface MappingRowProps {
  preset: MappingPreset;
  isFirst: boolean;
  isLast: boolean;
}

function describePreset({ slots, defaultChannel }: MappingPreset, isActive: boolean): string {
  const parts = [formatCount(slots.length, 'slot')];
  if (defaultChannel !== null) parts.push(`Channel ${defaultChannel}`);
  if (isActive) parts.push('Active');
  return parts.join(' · ');
}

/** The list is virtualized, so each row draws its own part of the section's card. */
export function MappingRow({ preset, isFirst, isLast }: MappingRowProps) {
  const { openScreen } = useProjectNavigation();
  const { projectStore } = useProjectStores();
  const showToast = useToastStore((state) => state.showToast);
  const isActive = useProjectStore((state) => state.project.activeMappingId === preset.id);
  const { activatePreset, menuItems } = useMappingActions(preset);
  const topRadius = isFirst ? 'card' : undefined;
  const bottomRadius = isLast ? 'card' : undefined;
  const activateItem: MenuItem = {
    label: 'Set active',
    icon: 'check',
    disabledReason: isActive ? 'This preset is already active.' : undefined,
    onSelect() {
      activatePreset();
      const detail = describeSetup(preset, projectStore.getState().project);
      showToast({
        tone: detail ? 'info' : 'success',
        message: `“${preset.name}” is active`,
        detail,
      });
    },
  };

  return (
    <Box
      backgroundColor="card"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
      marginBottom={isLast ? 'l' : 'none'}
    >
      {!isFirst && <Separator isInset />}
      <Row
        title={preset.name}
        subtitle={describePreset(preset, isActive)}
        indicator={isActive ? 'check' : undefined}
        onPress={() => openScreen({ screen: 'mapping', presetId: preset.id })}
        isAccessoryIcon
        accessory={
          <MenuButton
            label={`Actions for ${preset.name}`}
            appearance="plain"
            items={[activateItem, ...menuItems]}
          />
        }
      />
    </Box>
  );
}
