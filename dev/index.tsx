import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { loadScenario } from './preview/loadScenario';

const scenarioName = new URLSearchParams(window.location.search).get('scenario') ?? 'fresh';
const scenarioElement = loadScenario(scenarioName);

registerRootComponent(() => scenarioElement);
