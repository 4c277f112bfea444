import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));
/** How the log begins an error, which is passed on so that a 500 can be traced. */
const ERROR_LINE = '{"level":50';

/** The server as an operator runs it, in a process of its own on a free loopback port. */
export async function spawnServer(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: { PATH: process.env.PATH, PORT: '0', DEMO_MODE: 'true', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const lines = createInterface(child.stdout);
  const [firstLine] = await Promise.race([
    once(lines, 'line'),
    exited.then((code) => Promise.reject(new Error(`The server exited with ${code}.`))),
  ]);
  lines.on('line', (line) => line.startsWith(ERROR_LINE) && console.error(line));
  return {
    url: /http:[^"]+/.exec(firstLine)![0],
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
