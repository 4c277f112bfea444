// Exports the iOS and Android bundles, checks what they hold, and prints their sizes.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { exitWith } from './npm.mjs';

const OUTPUT = 'dist/phone-bundles';
const PLATFORMS = ['ios', 'android'];
/** The phone's PreviewFrame only returns its children. */
const PREVIEW_ONLY =
  /\/packages\/engine\/src\/simulator\/|\/src\/(components\/)?preview\/(?!PreviewFrame\.tsx$)|\/en\/preview\.json$/;
/** Finding these shows that the source map names files as `PREVIEW_ONLY` expects. */
const REQUIRED = ['/src/device/location.ts', '/packages/engine/src/rideEngine.ts'];

const { status } = spawnSync(
  process.execPath,
  [
    'node_modules/expo/bin/cli',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT,
    // Hermes ships no compiler for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
if (status !== 0) exitWith('The phone bundles could not be exported.');

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const bundle = join(OUTPUT, fileMetadata[platform].bundle);
  /** @type {string[]} */
  const sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
  const strays = sources.filter((source) => PREVIEW_ONLY.test(source));
  if (strays.length > 0) exitWith(`The ${platform} bundle holds the preview's code:\n${strays.join('\n')}`);
  const missing = REQUIRED.filter((file) => !sources.some((source) => source.endsWith(file)));
  if (missing.length > 0) exitWith(`The ${platform} bundle lacks ${missing.join(' and ')}.`);
  console.log(`${platform}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB, ${sources.length} modules`);
}
