import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs a script in `node_modules` with Expo offline. Returns its output, and throws if it fails. */
export function runPackageScript(
  scriptPath: string,
  scriptArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
) {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath), ...scriptArguments],
    {
      cwd: workingDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

export function runExpoCommand(commandArguments: string[], workingDirectory?: string) {
  runPackageScript('expo/bin/cli', commandArguments, workingDirectory);
}
