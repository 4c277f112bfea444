// A phone cannot read the .sql files that drizzle-kit writes, so their statements are bundled as JSON.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'src/db/migrations';
const statements: string[][] = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((text) => text.trim()),
);
writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
