import type { ReactElement } from 'react';

const scenarioModules = require.context('../scenarios');

function getScenarioName(modulePath: string): string {
  return modulePath.replace(/^\.\/|\.tsx?$/g, '');
}

/** Runs the default export of the file in `dev/scenarios/` that is named `scenarioName`. */
export function loadScenario(scenarioName: string): ReactElement {
  const modulePaths = scenarioModules.keys();
  const modulePath = modulePaths.find((path) => getScenarioName(path) === scenarioName);
  if (modulePath === undefined) {
    const scenarioNames = modulePaths.map(getScenarioName).join(', ');
    throw new Error(`scenario must be one of ${scenarioNames}, got "${scenarioName}"`);
  }
  return scenarioModules<{ default: () => ReactElement }>(modulePath).default();
}
