import { mkdir, rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const ROOT = new URL('..', import.meta.url);

/**
 * Bundles the command line, with all that it imports, into a package's `bin`.
 * @param {URL} packageFolder
 * @returns {Promise<URL>} the bundle
 */
export async function bundleCli(packageFolder = ROOT) {
  const bundle = new URL('dist/ski-run-tracker.mjs', packageFolder);
  const { outputFiles } = await build({
    entryPoints: ['packages/cli/src/main.ts'],
    absWorkingDir: fileURLToPath(ROOT),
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
