import { mkdir, rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/**
 * Bundles the command line, with all that it imports, into the package's `bin`.
 * @returns {Promise<URL>} the bundle
 */
export async function bundleCli() {
  const bundle = new URL('../dist/ski-run-tracker.mjs', import.meta.url);
  const { outputFiles } = await build({
    entryPoints: ['packages/cli/src/main.ts'],
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The CommonJS libraries in the bundle require Node's own modules.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    write: false,
  });
  // Written aside and then renamed, so that a command started meanwhile never loads half a file.
  const draft = new URL(`draft-${process.pid}`, bundle);
  await mkdir(new URL('.', bundle), { recursive: true });
  await writeFile(draft, outputFiles[0].contents, { mode: 0o755 });
  await rename(draft, bundle);
  return bundle;
}
