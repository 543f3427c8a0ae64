import exampleProject from '@/docs/example-project.json';

import { parseProject } from './parseProject';

it('opens a version 1 document that has every field, and changes none of them', () => {
  expect(parseProject(JSON.stringify(exampleProject))).toEqual({
    success: true,
    project: exampleProject,
  });
});
