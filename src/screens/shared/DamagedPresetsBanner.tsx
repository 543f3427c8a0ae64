import { Banner } from '@/src/components/Banner';

import { formatCount } from './textFormat';

export function DamagedPresetsBanner({ damagedCount }: { damagedCount: number }) {
  return (
    <Banner
      tone="warning"
      message={`${formatCount(damagedCount, 'saved preset')} can’t be read. Nothing has been deleted. Try updating Mutabeat.`}
    />
  );
}
