import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI in the repository root, as a release build would and with no network. */
export function runExpo(commandLine) {
  const env = {
    ...process.env,
    CI: '1',
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  execFileSync('npx', ['expo', ...commandLine.split(' ')], { env });
}
