import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { InputError, runCommand } from './support/command';
import { runExpo } from './support/expo';
import { scratchFolder } from './support/scratchFolder';

const PLATFORMS = ['ios', 'android'];
const NEVER_SHIPPED = /^\/(dev|test|scripts)\//;

function bundledSources(exported: string, platform: string): string[] {
  const folder = path.join(exported, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .map(
      (name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')) as { sources: string[] },
    )
    .flatMap(({ sources }) => sources);
}

runCommand(async () => {
  const exported = scratchFolder();
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(['export', ...platforms, ...bytecode, '--source-maps', '--output-dir', exported]);

  for (const platform of PLATFORMS) {
    const sources = bundledSources(exported, platform);
    if (!sources.includes('/index.tsx')) {
      throw new InputError(`The ${platform} source map lacks /index.tsx, so it cannot be checked.`);
    }
    const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
    if (strays.length > 0)
      throw new InputError(`The ${platform} bundle holds ${strays.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
  }
});
