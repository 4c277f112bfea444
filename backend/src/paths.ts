import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the production bundle both lie one folder below the package.
export const MIGRATIONS_DIR: string = fileURLToPath(new URL('../migrations', import.meta.url));
export const DEFAULT_DATA_DIR: string = fileURLToPath(new URL('../data', import.meta.url));

/** npm runs a script in the package's folder, but a relative path means one from where the command was typed. */
export function fromCallersFolder(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
