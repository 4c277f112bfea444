import { randomUUID } from 'node:crypto';
import { fileInMemory } from '@ski/ride-files';
import type { Database } from '../../src/db/database';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { importFiles, type Importer, type ImportOptions } from '../../src/services/import/importFiles';
import type { Outcome } from '../../src/services/import/outcomes';

export function importerFor(database: Database): Importer {
  return {
    database,
    newId: randomUUID,
    rider: () => ({ profileId: 'rider', stance: 'goofy' }),
    applySettings() {},
    reportError(error) {
      throw error;
    },
  };
}

/** Imports files from memory, and returns what became of them. */
export async function importAll(
  database: Database,
  files: (string | Uint8Array)[],
  options: Partial<ImportOptions & Importer> = {},
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  await importFiles(
    { ...importerFor(database), ...options },
    files.map((file) => fileInMemory(typeof file === 'string' ? Buffer.from(file) : file)),
    { signal: new AbortController().signal, onProgress() {}, onOutcome: (each) => outcomes.push(each), ...options },
  );
  return outcomes;
}

export async function backUp(database: Database, settings: Record<string, unknown> = {}): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const { signal } = new AbortController();
  await writeBackup(database, { settings, signal, onProgress() {}, write: (bytes) => parts.push(bytes) });
  return Buffer.concat(parts);
}
