import { execSync } from 'node:child_process';

// Hermes ships no compiler for Arm Linux. Elsewhere, compiling shows that it can parse the bundles.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

execSync(`expo export --platform android --platform ios --source-maps external ${bytecode}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
