import { ExpoRoot } from 'expo-router';

import type { StandaloneServices } from '@/src/services/services';

import { StandaloneShell } from './StandaloneShell';

const routes = require.context('../../app');

export function App({ services }: { services: StandaloneServices }) {
  return (
    <StandaloneShell services={services}>
      <ExpoRoot context={routes} />
    </StandaloneShell>
  );
}
