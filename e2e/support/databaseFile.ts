// The browser's own database file, which can be reached only while the app is closed.
import { writeFile } from 'node:fs/promises';
import { test, type Page } from '@playwright/test';
import type { Database as Sqlite } from 'sql.js';
import { openSqlJs } from '../../tests/support/memoryDatabase';

/** In a browser, expo-sqlite keeps each database in a pooled file, behind a header of this size that names it. */
const POOL_HEADER_BYTES = 4096;

/** Leaves the app for a blank page of its origin, and finds its database there. */
async function closeApp(page: Page) {
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '<input type="file">' }));
  await page.goto(new URL('/closed', page.url()).href);
  await page.unroute('**/closed');
  return page.evaluateHandle(async (headerBytes) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const entry of pool.values()) {
      if (entry.kind !== 'file') continue;
      if ((await (await entry.getFile()).slice(0, headerBytes).text()).includes('rides.db\0')) return entry;
    }
    throw new Error('The app has made no database.');
  }, POOL_HEADER_BYTES);
}

/** Closes the app, and opens a copy of its database. */
export async function readDatabase(page: Page): Promise<Sqlite> {
  const handle = await closeApp(page);
  const dataUrl = await handle.evaluate(async (entry, headerBytes) => {
    const reader = new FileReader();
    reader.readAsDataURL((await entry.getFile()).slice(headerBytes));
    await new Promise((resolve) => (reader.onload = resolve));
    return String(reader.result);
  }, POOL_HEADER_BYTES);
  return openSqlJs(Buffer.from(dataUrl.split(',')[1], 'base64'));
}

/** Closes the app, and puts the file at `path` in place of its database. */
export async function installDatabase(page: Page, path: string): Promise<void> {
  const handle = await closeApp(page);
  await page.locator('input').setInputFiles(path);
  await handle.evaluate(async (entry, position) => {
    const writer = await entry.createWritable({ keepExistingData: true });
    await writer.truncate(position);
    await writer.write({ type: 'write', position, data: document.querySelector('input')!.files![0] });
    await writer.close();
  }, POOL_HEADER_BYTES);
}

/** A database's bytes as the browser's SQLite can open them, since it has no write-ahead log. */
export function exportForBrowser(sqlite: Sqlite): Uint8Array {
  sqlite.exec('pragma journal_mode = delete');
  return sqlite.export();
}

/** Opens the app on this database. */
export async function reopenWith(page: Page, sqlite: Sqlite) {
  const path = test.info().outputPath('rides.db');
  await writeFile(path, exportForBrowser(sqlite));
  await installDatabase(page, path);
  await page.goto('/');
}
