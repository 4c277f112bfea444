import { startTestServer } from '../support';

export const log: string[] = [];
export const server = await startTestServer(
  { LOG_LEVEL: 'info', ATTEMPTS_PER_ACCOUNT: '3', CORS_ORIGINS: 'https://ski.example' },
  { write: (line) => log.push(line) },
);
