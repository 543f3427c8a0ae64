import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';

import { runExpo } from './runExpo';

describe.each([
  {
    name: 'app',
    entryFile: 'index.tsx',
    expectedPackages: ['expo-document-picker', 'expo-router', 'expo-sharing', 'expo-splash-screen'],
  },
  { name: 'plugin', entryFile: 'targets/audio-unit/index.tsx', expectedPackages: [] },
])('the $name bundle', ({ name, entryFile, expectedPackages }) => {
  const outputDirectory = `build/ios/${name}`;
  let sources;

  beforeAll(() => {
    rmSync(outputDirectory, { recursive: true, force: true });
    mkdirSync(outputDirectory, { recursive: true });
    runExpo(
      [
        `export:embed --platform ios --dev false --bytecode --entry-file ${entryFile}`,
        `--bundle-output ${outputDirectory}/main.jsbundle --assets-dest ${outputDirectory}`,
        `--sourcemap-output ${outputDirectory}/main.map`,
      ].join(' '),
    );
    const sourceMap = JSON.parse(readFileSync(`${outputDirectory}/main.map`, 'utf8'));
    sources = sourceMap.sources.map((source) => source.replace(process.cwd(), ''));
  });

  it('holds the engine', () => {
    expect(sources).toContain('/src/engine/renderEvents.ts');
  });

  it('holds no stand-in and no test', () => {
    expect(sources.filter((source) => /^\/(dev|test|bench|e2e)\/|\.test\./.test(source))).toEqual(
      [],
    );
  });

  it('holds the packages that need an application window only if it has one', () => {
    const windowPackages = [
      'expo-document-picker',
      'expo-router',
      'expo-sharing',
      'expo-splash-screen',
    ];

    const bundledPackages = windowPackages.filter((packageName) =>
      sources.some((source) => source.startsWith(`/node_modules/${packageName}/`)),
    );

    expect(bundledPackages).toEqual(expectedPackages);
  });

  it('ships the five Inter weights', () => {
    const files = readdirSync(outputDirectory, { recursive: true });

    expect(files.filter((file) => /Inter_.*\.ttf$/.test(file))).toHaveLength(5);
  });
});
