import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const LINK_KIT_PATH = join(__dirname, '../modules/midi/LinkKit/LinkKit.xcframework');

/** Adds Link's entitlement, which Apple must grant, only to builds that have LinkKit. */
const withLinkKit: ConfigPlugin = (config) => {
  if (!existsSync(LINK_KIT_PATH)) return config;

  const entitledConfig = withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.networking.multicast'] = true;
    return mod;
  });
  return withInfoPlist(entitledConfig, (mod) => {
    mod.modResults.ABLLinkStartStopSyncSupported = true;
    return mod;
  });
};

export default withLinkKit;
