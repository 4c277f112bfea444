import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { analyzeRide } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import { writeRideLog } from '@ski/ride-files';
import { XMLValidator } from 'fast-xml-parser';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { bundleCli } from '../../../scripts/cliBundle.mjs';

const folder = mkdtempSync(join(tmpdir(), 'ski-cli-'));
const descent = { kind: 'descent', durationS: 60 } as const;
const rest = { kind: 'rest', durationS: 60 } as const;
const day = simulateRide({ segments: [rest, descent, rest, descent, rest], sensors: { rateHz: 25 } }).samples;
const clip = simulateRide({ segments: [{ kind: 'descent', turns: 4 }] }).samples;
const { runs } = analyzeRide(day);
let bin: string;

const write = (name: string, text: string) => writeFileSync(join(folder, name), text);
const read = (name: string) => readFileSync(join(folder, name), 'utf8');
const analyze = (...args: string[]) =>
  spawnSync(process.execPath, [bin, 'analyze', ...args], { cwd: folder, encoding: 'utf8' });

beforeAll(async () => {
  bin = fileURLToPath(await bundleCli());
  write('day & night.csv', writeRideLog(day));
  write('clip.csv', writeRideLog(clip));
  write('empty.csv', '');
  write('huge.csv', '');
  truncateSync(join(folder, 'huge.csv'), 2001e6);
  mkdirSync(join(folder, 'rides'));
});
afterAll(() => rmSync(folder, { recursive: true }));

describe('ski-run-tracker analyze', () => {
  it('prints what the engine finds, as one line of JSON for each file in order', () => {
    const { stdout, stderr, status } = analyze('--json', 'day & night.csv', 'clip.csv');
    expect(runs).toHaveLength(2);
    expect(JSON.parse(`[${stdout.trim().split('\n')}]`)).toMatchObject([
      {
        file: 'day & night.csv',
        algorithmVersion: runs[0].algorithmVersion,
        runs: runs.map(({ points, bestWindowTrace, algorithmVersion, ...run }) => run),
      },
      { file: 'clip.csv', runs: [] },
    ]);
    expect({ stderr, status }).toEqual({ stderr: '', status: 0 });
  });

  it('takes a clip as one run with --single-run', () => {
    expect(analyze('--single-run', 'clip.csv').stdout).toMatch(/1 run on[^]*No G-Rank: fewer than 8 valid turns/);
  });

  it("plots every run's signals, turns and best window", () => {
    analyze('--plot', 'day.svg', 'day & night.csv');
    const svg = read('day.svg');
    expect(XMLValidator.validate(svg)).toBe(true);
    expect(svg.match(/>\d+[LR]</g)).toHaveLength(runs[0].turnCount + runs[1].turnCount);
    expect(svg.match(/<path /g)!.length).toBeGreaterThanOrEqual(8);
    for (const run of runs) expect(svg).toContain(`Best 8: G-Rank ${run.gRank!.toFixed(1)}`);
  });

  it('never writes a plot over a recording', () => {
    expect(analyze('--plot', 'clip.csv', 'day & night.csv').status).toBe(1);
    expect(read('clip.csv')).toBe(writeRideLog(clip));
  });

  it('gives each bad file one line, reads the others, and exits with 1', () => {
    const { stdout, stderr, status } = analyze('--json', 'empty.csv', 'gone.csv', 'rides', 'huge.csv', 'clip.csv');
    expect(stderr.trim().split('\n')).toEqual([
      'empty.csv: the file is empty',
      'gone.csv: no such file or directory',
      'rides: this is a directory, not a file',
      'huge.csv: the file is larger than the limit of 2000 MB',
    ]);
    expect(JSON.parse(stdout).file).toBe('clip.csv');
    expect(status).toBe(1);
  });

  it('ends quietly when the pipe is closed', async () => {
    const child = spawn(process.execPath, [bin, 'analyze', 'clip.csv', 'clip.csv'], { cwd: folder });
    child.stdout.destroy();
    const [stderr, [status]] = await Promise.all([child.stderr.toArray(), once(child, 'close')]);
    expect({ stderr, status }).toEqual({ stderr: [], status: 0 });
  });

  it('resolves paths from where npm run was typed', () => {
    const env = { ...process.env, INIT_CWD: folder };
    const { stdout } = spawnSync(process.execPath, [resolve('scripts/analyze.mjs'), 'clip.csv'], { env });
    expect(String(stdout)).toContain('clip.csv: no runs');
  });
});
