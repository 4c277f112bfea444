// Runs before anything is installed, so it may import only Node's own modules.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

/**
 * @param {string} message
 * @returns {never}
 */
export function exitWith(message) {
  console.error(message);
  process.exit(1);
}

/**
 * Node's arguments for running the npm that started this script. Windows could not spawn `npm` without a shell.
 * @param {string[]} args
 * @returns {string[]}
 */
export function npmArguments(args) {
  return [process.env.npm_execpath ?? exitWith('Run this through npm: npm start, or npm test.'), ...args];
}

/**
 * @param {string[]} args
 * @returns {boolean} whether npm succeeded
 */
export function runNpm(args) {
  return spawnSync(process.execPath, npmArguments(args), { stdio: 'inherit' }).status === 0;
}

/**
 * @param {string} path
 * @returns {number} 0 where there is no such file
 */
function modifiedAtMs(path) {
  return statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

/** @returns {void} */
export function installWhatIsMissing() {
  // npm writes this file last, so an install that was interrupted is done again.
  if (modifiedAtMs('node_modules/.package-lock.json') >= modifiedAtMs('package-lock.json')) return;
  console.log('Installing the dependencies. This takes a minute or two, once.');
  if (!runNpm(['ci', '--include=dev'])) exitWith('The install failed. The messages from npm, above, say why.');
}
