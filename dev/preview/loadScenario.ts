import type { ReactElement } from 'react';

const scenarioModules = require.context('../scenarios');

function getScenarioName(modulePath: string): string {
  return modulePath.replace(/^\.\/|\.tsx?$/g, '');
}

export function listScenarioNames(): string[] {
  return scenarioModules.keys().map(getScenarioName);
}

/** Returns the address's `scenario` parameter, or the default scenario. */
export function getRequestedScenarioName(): string {
  return new URLSearchParams(window.location.search).get('scenario') ?? 'fresh';
}

/** Runs the default export of the file in `dev/scenarios/` that is named `scenarioName`. */
export function loadScenario(scenarioName: string): ReactElement {
  const modulePath = scenarioModules.keys().find((path) => getScenarioName(path) === scenarioName);
  if (modulePath === undefined) {
    const scenarioNames = listScenarioNames().join(', ');
    throw new Error(`scenario must be one of ${scenarioNames}, got "${scenarioName}"`);
  }
  return scenarioModules<{ default: () => ReactElement }>(modulePath).default();
}
