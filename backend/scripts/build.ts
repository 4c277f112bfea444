// Bundles the server with the workspace's own packages. What `dependencies` lists stays outside, to be installed.
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies),
  logLevel: 'info',
});
