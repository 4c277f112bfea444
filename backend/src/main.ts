import { Command } from 'commander';
import { openDatabase, type Database } from './core/database';
import { OperatorError } from './core/errors';
import { readSettings } from './core/settings';
import { keepMemorySmall, readImportFiles } from './importFiles';
import { fromCallersFolder } from './paths';
import { addModerationCommands } from './moderationCommands';
import { startServer } from './server';
import { addDemoRiders, removeDemoRiders } from './services/demoRiders';
import { importResorts } from './services/resortImport';
import { restore } from './services/restore';

async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const { db, close } = await openDatabase(readSettings(process.env));
  return work(db).finally(close);
}

async function serve(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  await server.close();
}

async function importResortFiles(paths: string[], { replace = false }: { replace?: boolean }): Promise<void> {
  keepMemorySmall();
  const { resorts, unoutlinedIds, skippedCount } = await readImportFiles(paths);
  const counts = await withDatabase((db) => importResorts(db, resorts, replace, unoutlinedIds));
  console.log(
    `Read ${resorts.length} resorts and skipped ${skippedCount}. New or changed: ${counts.changedResorts}. ` +
      `Removed: ${counts.removedResorts}. Runs resolved again: ${counts.changedRuns}. ` +
      `New or changed maps: ${counts.changedMaps}.`,
  );
}

async function demoRiders({ remove }: { remove?: boolean }): Promise<void> {
  if (remove) console.log(`Removed ${await withDatabase(removeDemoRiders)} demo riders.`);
  else console.log(`Added ${await withDatabase(addDemoRiders)} demo riders.`);
}

async function restoreBackup(backup?: string): Promise<void> {
  const accountCount = await restore(readSettings(process.env), backup && fromCallersFolder(backup));
  console.log(`Accounts restored: ${accountCount}. Each is signed out, and off the boards until its rider signs in.`);
}

const program = new Command('ski-run-tracker-server').description('Settings come from the environment.');
program.command('serve', { isDefault: true }).description('serve the API').action(serve);
program
  .command('import-resorts')
  .description('add or update resorts and their maps from GeoJSON, and resolve earlier runs again')
  .argument('<path...>', "a folder of OpenSkiMap's exports; or ski areas, runs and lifts; or the ski areas alone")
  .option('--replace', 'also remove the resorts that the file does not hold')
  .action(importResortFiles);
program
  .command('demo-riders')
  .description('put demo riders with simulated runs on the boards of today, in place of earlier ones')
  .option('--remove', 'only remove them')
  .action(demoRiders);
program
  .command('restore')
  .description('put a backup into an empty database, revoke every token and take every rider off the boards')
  .argument('[backup]', "a copy of DATA_DIR, or pg_dump's SQL; leave it out if the data is already back")
  .action(restoreBackup);
addModerationCommands(program, withDatabase);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
