import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { getRequestedScenarioName, loadScenario } from './preview/loadScenario';

const scenarioElement = loadScenario(getRequestedScenarioName());

registerRootComponent(() => scenarioElement);
