import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export function runExpo(cliArguments: string[], { cwd = PROJECT_DIRECTORY, env = {} } = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
    stdio: 'pipe',
  });
}
