import type { Command } from 'commander';
import { z } from 'zod';
import type { Database } from './core/database';
import { OperatorError } from './core/errors';
import { listReports, setBarred } from './services/moderation';

type WithDatabase = <T>(work: (db: Database) => Promise<T>) => Promise<T>;

export function addModerationCommands(program: Command, withDatabase: WithDatabase): void {
  async function printReports(): Promise<void> {
    const reported = await withDatabase(listReports);
    if (reported.length === 0) console.log('There are no open reports.');
    else console.table(reported.map((rider) => ({ ...rider, reportedAs: rider.reportedAs.join(' / ') })));
  }

  async function judge(riderId: string, isBarred: boolean): Promise<void> {
    const isId = z.uuid().safeParse(riderId).success;
    const name = isId ? await withDatabase((db) => setBarred(db, riderId, isBarred)) : null;
    if (name === null) throw new OperatorError(`No rider has the id ${riderId}. The reports command lists ids.`);
    console.log(`${JSON.stringify(name)} is ${isBarred ? 'off' : 'allowed on'} the boards, and has no open reports.`);
  }

  program.command('reports').description('list the riders whom others have reported').action(printReports);
  program
    .command('hide-rider')
    .description('take a rider off all boards, and close their reports')
    .argument('<id>')
    .action((riderId: string) => judge(riderId, true));
  program
    .command('show-rider')
    .description('allow a rider on the boards, and close their reports')
    .argument('<id>')
    .action((riderId: string) => judge(riderId, false));
}
