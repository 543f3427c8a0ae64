#!/bin/bash
# The extension's Xcode build phase. It embeds the JavaScript bundle and its assets, fonts included.
# shellcheck source=/dev/null
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/targets/audio-unit/index.tsx"
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed
# Both targets write their intermediate bundle to one directory, and the app's is named "main".
export BUNDLE_NAME=plugin
# A host loads the extension without Metro, so Debug builds embed a release bundle too.
export CONFIGURATION=Release

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
