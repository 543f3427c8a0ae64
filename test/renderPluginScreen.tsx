import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { buildProject } from '@/dev/fixtures/buildProject';
import { createHostClock } from '@/src/playback/clockSource';
import { AppShell } from '@/src/shell/AppShell';
import { ProjectProviders } from '@/src/shell/ProjectProviders';
import { createCommonStores } from '@/src/stores/commonStores';
import { createProjectStores } from '@/src/stores/projectStores';

import { advanceTime, PORTRAIT, setLayoutSize } from './renderApp';

/** Renders one screen as a plugin does: on the host's clock and without the standalone stores. */
export async function renderPluginScreen(element, spec = {}) {
  jest.useFakeTimers();
  const services = createFakeServices();
  const commonStores = createCommonStores(services);
  const stores = createProjectStores(buildProject(spec), commonStores, () =>
    createHostClock(services.transport),
  );
  render(
    <AppShell stores={commonStores} allowFontScaling={false}>
      <ProjectProviders stores={stores} navigation={{ openScreen: jest.fn(), goBack: jest.fn() }}>
        {element}
      </ProjectProviders>
    </AppShell>,
  );
  setLayoutSize(screen.getByTestId('app-root'), PORTRAIT);
  await advanceTime(0);
  return { services };
}
