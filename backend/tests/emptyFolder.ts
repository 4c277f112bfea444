// Making an embedded database takes seconds, and copying one does not.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { embeddedFolderIn } from '../src/core/database';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
/** Named after the lock file, so that another PGlite gets another. */
const LOCK_HASH = createHash('sha1')
  .update(readFileSync(join(ROOT, 'package-lock.json')))
  .digest('hex');
const ORIGINAL = join(ROOT, 'node_modules/.cache/empty-postgres', LOCK_HASH);

async function makeOriginal() {
  mkdirSync(dirname(ORIGINAL), { recursive: true });
  const draft = mkdtempSync(`${ORIGINAL}-`);
  await (await PGlite.create(draft)).close();
  try {
    renameSync(draft, ORIGINAL);
  } catch (error) {
    // Another test file was quicker.
    if (!existsSync(ORIGINAL)) throw error;
    rmSync(draft, { recursive: true });
  }
}

/** Puts an embedded database with no tables into a DATA_DIR. */
export async function copyEmptyFolder(dataDir: string) {
  if (!existsSync(ORIGINAL)) await makeOriginal();
  cpSync(ORIGINAL, embeddedFolderIn(dataDir), { recursive: true });
}
