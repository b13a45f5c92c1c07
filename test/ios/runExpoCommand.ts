import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs the Expo CLI offline in the project's directory, and throws if it fails. */
export function runExpoCommand(commandArguments: string[]) {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
