// `npm start`: the backend and the browser preview, which start and stop together.
import { spawn, spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { exitWith, installWhatIsMissing, npmArguments } from './npm.mjs';
import { freePort, isListening } from './ports.mjs';

const POLL_MS = 250;
/** How long the services get to close their files before they are killed. */
const GRACE_MS = 10_000;
const IS_WINDOWS = process.platform === 'win32';

/** @type {Set<import('node:child_process').ChildProcess>} */
const running = new Set();
let isStopping = false;

/**
 * Ends both services with all that they started.
 * @param {NodeJS.Signals} signal
 * @returns {void}
 */
function stopAll(signal) {
  isStopping = true;
  for (const { pid } of running) {
    if (pid === undefined) continue;
    if (IS_WINDOWS) spawnSync('taskkill', ['/pid', String(pid), '/t', '/f']);
    else killGroup(pid, signal);
  }
}

/**
 * @param {number} pid
 * @param {NodeJS.Signals} signal
 * @returns {void}
 */
function killGroup(pid, signal) {
  try {
    process.kill(-pid, signal);
  } catch {
    // The group has just ended by itself.
  }
}

/**
 * @param {string} name
 * @param {string[]} nodeArguments
 * @param {Record<string, string>} env
 * @returns {void}
 */
function startService(name, nodeArguments, env) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...env },
    // The pipes close only when the service's own children have ended too.
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: !IS_WINDOWS,
  });
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);
  running.add(child);
  child.on('close', () => running.delete(child));
  child.on('exit', () => {
    if (isStopping) return;
    console.error(`The ${name} stopped. Its messages, above, say why.`);
    process.exitCode = 1;
    stop();
  });
}

/** @returns {void} */
function stop() {
  // npm passes Ctrl-C on, so it arrives twice.
  if (isStopping) return;
  stopAll('SIGTERM');
  setTimeout(stopAll, GRACE_MS, 'SIGKILL').unref();
}

const appPort = await freePort('APP_PORT', 8081);
const apiPort = await freePort('API_PORT', 8787);
if (appPort === apiPort) exitWith(`APP_PORT and API_PORT are both ${appPort}. Set one of them to another port.`);
const apiUrl = `http://localhost:${apiPort}`;

installWhatIsMissing();

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
process.on('exit', () => stopAll('SIGTERM'));
startService('backend', npmArguments(['run', '-s', 'start', '-w', '@ski/backend']), {
  PORT: String(apiPort),
  DEMO_MODE: process.env.DEMO_MODE ?? 'true',
});
startService('preview', ['node_modules/expo/bin/cli', 'start', '--web', '--localhost', '--port', String(appPort)], {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? apiUrl,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
});

while (!isStopping && !((await isListening(appPort)) && (await isListening(apiPort)))) await sleep(POLL_MS);
if (!isStopping) {
  console.log(`
  Ski Run Tracker is running.

    Open the app   http://localhost:${appPort}
    Backend        ${apiUrl}

  The first load builds the app, and takes a moment. Ctrl-C stops both.
`);
}
