import type { ExpoConfig } from 'expo/config';
import { withPodfile, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const TARGET_NAME = 'MutabeatAudioUnit';
/** Relative to the generated `ios` directory. */
const SOURCE_DIRECTORY = '../targets/audio-unit';
const SOURCE_FILES = ['AudioUnitViewController.swift', 'ReactRuntime.swift'];

/** These modules expect an application's window or storyboard, and would fail in an extension. */
const EXCLUDED_MODULES = [
  'expo-splash-screen',
  'expo-updates',
  'expo-dev-client',
  'expo-dev-launcher',
  'expo-dev-menu',
];

/** CocoaPods restricts an extension's pods to extension-safe APIs, which React Native exceeds. */
const ALLOW_APPLICATION_APIS = `
    installer.pods_project.targets.flat_map(&:build_configurations).each do |configuration|
      configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'No'
    end`;

/** The part of the untyped `xcode` package that this plugin uses. */
interface XcodeProject {
  hash: { project: { objects: Record<string, Record<string, unknown> | undefined> } };
  pbxTargetByName: (name: string) => object | null;
  addTarget: (name: string, type: string, directory: string, bundleId: string) => { uuid: string };
  addBuildPhase: (
    files: string[],
    type: string,
    name: string,
    targetId: string,
    options?: object,
  ) => void;
  addPbxGroup: (files: string[], name: string, path: string) => { uuid: string };
  addToPbxGroup: (childId: string, parentId: string) => void;
  getFirstProject: () => { firstProject: { mainGroup: string } };
  pbxXCBuildConfigurationSection: () => Record<string, { buildSettings?: Record<string, string> }>;
}

/** Appends a top-level target with the same pods as the app's. */
function addPodfileTarget(podfile: string): string {
  if (podfile.includes(`target '${TARGET_NAME}'`)) return podfile;
  const appPods = /^target '.+' do\n([\s\S]+?)\n+ {2}post_install/m.exec(podfile)?.[1];
  if (appPods === undefined) throw new Error('Podfile has no app target with a post_install hook');

  const pods = appPods.replace(
    'use_expo_modules!',
    `use_expo_modules!(exclude: ${JSON.stringify(EXCLUDED_MODULES)})`,
  );
  const patchedPodfile = podfile.replace(
    'post_install do |installer|',
    `$&${ALLOW_APPLICATION_APIS}`,
  );
  return `${patchedPodfile}\ntarget '${TARGET_NAME}' do\n${pods}\nend\n`;
}

function getBuildSettings({ name, version = '1.0.0', ios }: ExpoConfig): Record<string, string> {
  return {
    CLANG_ENABLE_MODULES: 'YES',
    CURRENT_PROJECT_VERSION: ios?.buildNumber ?? '1',
    DEVELOPMENT_TEAM: `"${ios?.appleTeamId ?? ''}"`,
    GENERATE_INFOPLIST_FILE: 'YES',
    INFOPLIST_FILE: `"${SOURCE_DIRECTORY}/Info.plist"`,
    INFOPLIST_KEY_CFBundleDisplayName: `"${name}"`,
    IPHONEOS_DEPLOYMENT_TARGET: '16.4',
    MARKETING_VERSION: version,
    SWIFT_VERSION: '5.0',
    TARGETED_DEVICE_FAMILY: '"1,2"',
  };
}

function addXcodeTarget(project: XcodeProject, config: ExpoConfig): void {
  const quotedName = `"${TARGET_NAME}"`;
  const appBundleId = config.ios?.bundleIdentifier;
  if (appBundleId === undefined) throw new Error('ios.bundleIdentifier is missing from app.json');
  // CocoaPods and Xcode remove the quotes when they save the project.
  if (project.pbxTargetByName(quotedName) ?? project.pbxTargetByName(TARGET_NAME)) return;

  // Without these sections, `addTarget` silently omits the app's dependency on the extension.
  const { objects } = project.hash.project;
  objects.PBXTargetDependency ??= {};
  objects.PBXContainerItemProxy ??= {};

  const { uuid } = project.addTarget(
    TARGET_NAME,
    'app_extension',
    TARGET_NAME,
    `${appBundleId}.AudioUnit`,
  );
  const group = project.addPbxGroup(SOURCE_FILES, TARGET_NAME, `"${SOURCE_DIRECTORY}"`);
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
  project.addBuildPhase(SOURCE_FILES, 'PBXSourcesBuildPhase', 'Sources', uuid);
  project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', uuid);
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', uuid);
  project.addBuildPhase([], 'PBXShellScriptBuildPhase', 'Bundle JavaScript and fonts', uuid, {
    shellPath: '/bin/sh',
    shellScript: `bash "$PROJECT_DIR/${SOURCE_DIRECTORY}/bundle.sh"`,
  });

  for (const { buildSettings } of Object.values(project.pbxXCBuildConfigurationSection())) {
    if (buildSettings?.PRODUCT_NAME === quotedName)
      Object.assign(buildSettings, getBuildSettings(config));
  }
  // The package would write each unset field as the word "undefined"; JSON drops them.
  project.hash = JSON.parse(JSON.stringify(project.hash)) as XcodeProject['hash'];
}

/** Generates the AUv3 extension target from the files in `targets/audio-unit`. */
const withAudioUnit: ConfigPlugin = (config) => {
  const configWithPods = withPodfile(config, (mod) => {
    mod.modResults.contents = addPodfileTarget(mod.modResults.contents);
    return mod;
  });
  return withXcodeProject(configWithPods, (mod) => {
    addXcodeTarget(mod.modResults as XcodeProject, mod);
    return mod;
  });
};

export default withAudioUnit;
