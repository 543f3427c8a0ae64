import { Banner } from '@/src/components/Banner';
import { useMidiStore, useStandaloneServices } from '@/src/stores/appHooks';

/** Renders nothing unless local-network access is denied. */
export function NetworkAccessBanner() {
  const { localNetwork } = useStandaloneServices();
  const isDenied = useMidiStore((state) => state.networkAccess === 'denied');
  if (!isDenied) return null;
  return (
    <Banner
      tone="warning"
      message="Local Network access is off. Network MIDI and Link need it."
      action={{ label: 'Settings', onPress: localNetwork.openSystemSettings }}
    />
  );
}
