import { afterEach, expect, it, vi } from 'vitest';
import { createProgress } from './progress';

afterEach(() => vi.useRealTimers());

function writtenAfter(elapsedMs: number, isTTY: boolean): string {
  vi.useFakeTimers();
  let written = '';
  const terminal = { isTTY, columns: 80, write: (text: string) => (written += text) };
  const progress = createProgress('rides/day.csv', terminal as unknown as NodeJS.WriteStream);
  vi.advanceTimersByTime(elapsedMs);
  progress.update(0.42);
  progress.clear();
  return written;
}

it('shows progress through a long file on a terminal, then erases it', () => {
  expect(writtenAfter(1000, true)).toBe('\r\u001b[K42% of day.csv\r\u001b[K');
});

it('shows none for a short file, or in a pipe', () => {
  expect(writtenAfter(10, true)).toBe('');
  expect(writtenAfter(1000, false)).toBe('');
});
