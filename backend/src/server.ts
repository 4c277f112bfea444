import { buildApp, type LogStream } from './api/app';
import { openDatabase, type OpenDatabase } from './core/database';
import { OperatorError } from './core/errors';
import type { Settings } from './core/settings';
import { applyBoardRules } from './services/boardEntries';
import { addSimulatedResort } from './services/resortImport';

interface RunningServer extends OpenDatabase {
  url: string;
}

/** `close` answers the requests under way before it lets go of the database. */
export async function startServer(settings: Settings, logStream?: LogStream): Promise<RunningServer> {
  const { db, close: closeDatabase } = await openDatabase(settings);
  try {
    await addSimulatedResort(db);
    await applyBoardRules(db, settings.DEMO_MODE);
    const app = await buildApp({ db, settings }, logStream);
    const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
      throw new OperatorError(`Cannot listen where HOST and PORT say: ${error.message}`);
    });
    return { db, url, close: () => app.close().then(closeDatabase) };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}
