import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

/** Says what it was asked to do, and fails where told to. */
const NPM_DOUBLE = `
  const command = process.argv.slice(2).join(' ');
  console.log('npm ' + command);
  process.exit(command === process.env.FAILING ? 1 : 0);`;

let clone: string;

function runScript(name: string, env: Record<string, string> = {}) {
  const { stdout, stderr, status } = spawnSync(process.execPath, [resolve(`scripts/${name}.mjs`)], {
    cwd: clone,
    env: { ...process.env, npm_execpath: join(clone, 'npm.js'), ...env },
    encoding: 'utf8',
  });
  return { commands: stdout.match(/^npm .*/gm) ?? [], stderr, status };
}

function installedAt(time: Date) {
  const marker = join(clone, 'node_modules/.package-lock.json');
  mkdirSync(join(clone, 'node_modules'), { recursive: true });
  writeFileSync(marker, '{}');
  utimesSync(marker, time, time);
}

beforeEach(() => {
  clone = mkdtempSync(join(tmpdir(), 'ski-clone-'));
  writeFileSync(join(clone, 'npm.js'), NPM_DOUBLE);
  writeFileSync(join(clone, 'package-lock.json'), '{}');
});
afterEach(() => rmSync(clone, { recursive: true }));

describe('npm test', () => {
  const SUITES = ['npm run test:node', 'npm run test:app'];

  it('installs only on a fresh clone, or after the lock file changed', () => {
    expect(runScript('test').commands).toEqual(['npm ci --include=dev', ...SUITES]);
    installedAt(new Date(2020, 0));
    expect(runScript('test').commands).toEqual(['npm ci --include=dev', ...SUITES]);
    installedAt(new Date(Date.now() + 1000));
    expect(runScript('test')).toMatchObject({ commands: SUITES, status: 0 });
  });

  it('fails when one suite fails, and still runs the other', () => {
    const { commands, status } = runScript('test', { FAILING: 'run test:node' });
    expect([commands.slice(1), status]).toEqual([SUITES, 1]);
  });
});

describe('npm start', () => {
  it('says that a port is taken before it installs or starts anything', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    const result = runScript('start', { APP_PORT: String(port) });
    server.close();
    expect(result).toEqual({ commands: [], stderr: expect.stringContaining(`Port ${port} is taken`), status: 1 });
  });
});
