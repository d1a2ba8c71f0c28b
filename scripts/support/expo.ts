import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT } from './paths';

export function runExpo(args: string[], cwd = PROJECT_ROOT): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
