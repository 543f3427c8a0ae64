import { Banner } from '@/src/components/Banner';
import { useDialogs } from '@/src/components/overlays/useDialogs';

import { formatCount } from './textFormat';

interface DamagedPresetsBannerProps {
  damagedCount: number;
  onDelete: () => void;
}

export function DamagedPresetsBanner({ damagedCount, onDelete }: DamagedPresetsBannerProps) {
  const dialogs = useDialogs();

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete ${formatCount(damagedCount, 'unreadable preset')}?`,
      message: 'This can’t be undone, so try reopening or updating Mutabeat first.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Banner
      tone="warning"
      message={`${formatCount(damagedCount, 'saved preset')} can’t be read. Try updating Mutabeat.`}
      action={{ label: 'Delete', onPress: () => void confirmDeletion() }}
    />
  );
}
