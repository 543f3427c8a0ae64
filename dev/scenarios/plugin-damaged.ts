import { createPluginPreview } from '../preview/createPluginPreview';

/** The plugin under a host whose saved state is truncated. */
export default function createScenario() {
  return createPluginPreview('{"version":1,"patterns":[');
}
