// Writes the empty database that a new embedded one is unpacked from. Run it after updating PGlite.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { packEmptyDatabase } from '../src/core/emptyDatabase';

const folder = mkdtempSync(join(tmpdir(), 'ski-empty-'));
await (await PGlite.create(folder)).close();
packEmptyDatabase(folder);
rmSync(folder, { recursive: true });
