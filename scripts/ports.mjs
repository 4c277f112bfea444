import { connect } from 'node:net';
import { exitWith } from './npm.mjs';

const HIGHEST_PORT = 65535;

/**
 * @param {number} port
 * @returns {Promise<boolean>}
 */
export function isListening(port) {
  return new Promise((resolve) => {
    const socket = connect({ host: 'localhost', port }, () => {
      socket.destroy();
      resolve(true);
    }).on('error', () => resolve(false));
  });
}

/**
 * The port that an environment variable names. Exits when it cannot be used.
 * @param {string} variable
 * @param {number} defaultPort
 * @returns {Promise<number>}
 */
export async function freePort(variable, defaultPort) {
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > HIGHEST_PORT) {
    exitWith(`${variable} must be a port number from 1 to ${HIGHEST_PORT}, not "${process.env[variable]}".`);
  }
  if (await isListening(port)) {
    exitWith(`Port ${port} is taken. Stop the program that uses it, or set ${variable} to another port.`);
  }
  return port;
}
