import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { runExpo } from './runExpo';

const PROJECT_PATH = 'ios/Mutabeat.xcodeproj/project.pbxproj';
const EXTENSION_NAME = '"MutabeatAudioUnit"';

let project;
let objects;

beforeAll(() => {
  runExpo('prebuild --platform ios --no-install');
  project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
  objects = project.hash.project.objects;
});

function getExtensionBuildSettings() {
  const { buildConfigurationList } = project.pbxTargetByName(EXTENSION_NAME);
  return objects.XCConfigurationList[buildConfigurationList].buildConfigurations.map(
    ({ value }) => objects.XCBuildConfiguration[value].buildSettings,
  );
}

it('makes the app depend on the extension', () => {
  const [dependency] = project.pbxTargetByName('Mutabeat').dependencies;

  const { target } = objects.PBXTargetDependency[dependency.value];

  expect(objects.PBXNativeTarget[target].productType).toBe(
    '"com.apple.product-type.app-extension"',
  );
});

it('embeds the extension in the app’s PlugIns directory', () => {
  expect(Object.values(objects.PBXCopyFilesBuildPhase)[0]).toMatchObject({
    dstSubfolderSpec: 13,
    files: [{ comment: 'MutabeatAudioUnit.appex in Copy Files' }],
  });
});

it('gives the extension its build phases', () => {
  const { buildPhases } = project.pbxTargetByName(EXTENSION_NAME);

  expect(buildPhases.map(({ comment }) => comment)).toEqual([
    'Sources',
    'Frameworks',
    'Resources',
    'Bundle JavaScript and fonts',
  ]);
});

it('refers to source files that exist', () => {
  const group = project.pbxGroupByName('MutabeatAudioUnit');

  const paths = group.children.map(({ comment }) => join('ios', JSON.parse(group.path), comment));

  expect(paths.filter(existsSync)).toEqual([
    'targets/audio-unit/AudioUnitViewController.swift',
    'targets/audio-unit/ReactRuntime.swift',
  ]);
});

it('configures Debug and Release alike', () => {
  const expected = {
    INFOPLIST_FILE: '"../targets/audio-unit/Info.plist"',
    PRODUCT_BUNDLE_IDENTIFIER: '"com.mutabeat.app.AudioUnit"',
    LD_RUNPATH_SEARCH_PATHS: expect.stringContaining('@executable_path/../../Frameworks'),
  };

  expect(getExtensionBuildSettings()).toMatchObject([expected, expected]);
});

it('declares a MIDI processor component', () => {
  expect(readFileSync('targets/audio-unit/Info.plist', 'utf8')).toMatch(
    /<key>type<\/key>\s*<string>aumi<\/string>/,
  );
});

it('writes no undefined value into the Xcode project', () => {
  expect(readFileSync(PROJECT_PATH, 'utf8')).not.toContain('undefined');
});

it('adds a top-level Podfile target without the splash screen', () => {
  expect(readFileSync('ios/Podfile', 'utf8')).toMatch(
    /^target 'MutabeatAudioUnit' do\n {2}use_expo_modules!\(exclude: \["expo-splash-screen"[\s\S]+use_react_native!/m,
  );
});

it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
  expect(readFileSync('ios/Mutabeat/Info.plist', 'utf8')).toContain('UIApplicationSceneManifest');
});

it('has the multicast entitlement only with LinkKit', () => {
  const entitlements = readFileSync('ios/Mutabeat/Mutabeat.entitlements', 'utf8');

  expect(entitlements.includes('multicast')).toBe(
    existsSync('modules/midi/LinkKit/LinkKit.xcframework'),
  );
});
