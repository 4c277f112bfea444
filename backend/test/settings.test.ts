import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { OperatorError } from '../src/core/errors';
import { readSettings } from '../src/core/settings';
import { startServer } from '../src/server';

test('settings default to loopback with no proxy', () => {
  expect(readSettings({ HOST: '' })).toMatchObject({ HOST: '127.0.0.1', CORS_ORIGINS: [] });
  expect(readSettings({}).TRUSTED_PROXIES).toBeUndefined();
});

const NOT_A_FOLDER = fileURLToPath(import.meta.url);

test.each([
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, caddy'],
  ['CORS_ORIGINS', 'ski.example'],
  ['CORS_ORIGINS', 'https://ski.example/'],
  ['DATA_DIR', NOT_A_FOLDER],
])('a wrong %s (%#) stops the server with a message that names it', async (name, value) => {
  const started = (async () => startServer(readSettings({ PORT: '0', DATA_DIR: NOT_A_FOLDER, [name]: value })))();
  await expect(started).rejects.toBeInstanceOf(OperatorError);
  await expect(started).rejects.toThrow(name);
});
