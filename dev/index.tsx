import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { getRequestedScenarioName, loadScenario } from './preview/loadScenario';
import { preventClickThrough } from './preview/preventClickThrough';

document.addEventListener('touchend', preventClickThrough, { capture: true });

const scenarioElement = loadScenario(getRequestedScenarioName());

registerRootComponent(() => scenarioElement);
