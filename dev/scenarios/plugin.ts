import { buildDemoProject } from '../fixtures/demoProjects';
import { createPluginPreview } from '../preview/createPluginPreview';

/** The plugin under the fake host, with the demo project as its state. */
export default function createScenario() {
  return createPluginPreview(JSON.stringify(buildDemoProject()));
}
