const { projects } = require('../../jest.config');

const [logicProject] = projects;

module.exports = {
  ...logicProject,
  displayName: 'ios',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/ios/*.check.ts'],
  testTimeout: 600_000,
};
