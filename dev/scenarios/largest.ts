import { buildLargestProject } from '../fixtures/demoProjects';
import { createPreview } from '../preview/createPreview';

/** A project at every limit, in song mode and with no output selected. */
export default function createScenario() {
  return createPreview({ projects: [buildLargestProject()], initialPath: '/project/largest' });
}
