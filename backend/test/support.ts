import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { LogStream } from '../src/api/app';
import type { Database } from '../src/core/database';
import { readSettings } from '../src/core/settings';
import { startServer } from '../src/server';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty database: on the PostgreSQL at TEST_DATABASE_URL, or else embedded in a new folder. */
export async function createTestDatabase(): Promise<{ env: Record<string, string>; drop(): Promise<void> }> {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) {
    const dataDir = mkdtempSync(join(tmpdir(), 'ski-server-'));
    return { env: { DATA_DIR: dataDir }, drop: async () => rmSync(dataDir, { recursive: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `create database ${name}`);
  const url = Object.assign(new URL(adminUrl), { pathname: name });
  return { env: { DATABASE_URL: url.href }, drop: () => administer(adminUrl, `drop database ${name} with (force)`) };
}

/** The real server in this process, on a free loopback port and an empty database. `env` overrides settings. */
export async function startTestServer(env: Record<string, string> = {}, logStream?: LogStream) {
  const database = await createTestDatabase();
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'silent', DEMO_MODE: 'true', ...database.env, ...env });
  let server = await startServer(settings, logStream);
  return {
    /** Such as http://127.0.0.1:40123, without /api/v1. */
    url: server.url,
    settings,
    get db() {
      return server.db;
    },
    /** Stops the server, and starts it again on the same port and data. */
    async restart() {
      await server.close();
      server = await startServer({ ...settings, PORT: Number(new URL(server.url).port) }, logStream);
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}

/** Every row of every table, as text in a fixed order. */
export async function dumpRows(db: Database) {
  const tables = await db.execute<{ name: string }>(
    sql`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'drizzle')`,
  );
  const lines: string[] = [];
  for (const { name } of tables.rows) {
    const { rows } = await db.execute<{ line: string }>(sql`select t::text as line from ${sql.raw(name)} t`);
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.sort().join('\n');
}
