// Writes test/fixtures/<version>.sql.gz, a database that this release made from simulated rides, and beside it the
// answers that it gave. Run once for each release, under withPostgres.sh. Earlier fixtures are never made again.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { analyzeRide } from '@ski/engine';
import { simulateDay } from '@ski/engine/simulator';
import manifest from '../package.json' with { type: 'json' };
import { newUpload } from '../src/services/newUpload';
import { signUpRider } from '../test/client';
import { answersFor, FIXTURES_DIR, type StoredRider } from '../test/storedData';
import { startTestServer } from '../test/support';

if (!process.env.TEST_DATABASE_URL) throw new Error('Run this under scripts/withPostgres.sh.');
const NEW_ONLY = { flag: 'wx' };
const server = await startTestServer();
const profiles = [
  { displayName: 'Zoë 雪', birthYear: 1990, country: 'CH' },
  { displayName: 'Ben', units: 'imperial' as const },
  { displayName: 'Hidden', publicOnBoards: false },
];

const riders = [];
for (const [seed, profile] of profiles.entries()) {
  const rider = await signUpRider(server.url, profile);
  const [renamed, deleted] = analyzeRide(simulateDay({ seed, runs: 2 }).samples).runs.map(newUpload);
  for (const run of [renamed, deleted]) await rider.upload(run);
  await rider.ok(`PATCH /runs/${renamed.id}`, { name: "Rider's first" });
  await rider.ok(`DELETE /runs/${deleted.id}`);
  riders.push(rider);
}
const stored: StoredRider[] = [];
for (const { email, token, recoveryCode } of riders) {
  stored.push({ email, token, recoveryCode, answers: await answersFor(server.url, token) });
}

const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', String(server.settings.DATABASE_URL)], {
  encoding: 'utf8',
});
await server.close();
// Lines that begin with a backslash are commands for psql, not SQL.
writeFileSync(`${FIXTURES_DIR}/${manifest.version}.sql.gz`, gzipSync(dump.replace(/^\\.*$/gm, '')), NEW_ONLY);
writeFileSync(
  `${FIXTURES_DIR}/${manifest.version}.json.gz`,
  gzipSync(JSON.stringify({ madeAt: Date.now(), stored })),
  NEW_ONLY,
);
