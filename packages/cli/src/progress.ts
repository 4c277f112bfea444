import { basename } from 'node:path';

/** Also the wait before the first report, so that short files show none. */
const REDRAW_MS = 250;
/** Back to the start of the line, and erase it. */
const CLEAR_LINE = '\r\u001b[K';

export interface Progress {
  update(share: number): void;
  clear(): void;
}

/** One line that rewrites itself, on a terminal only. */
export function createProgress(path: string, terminal: NodeJS.WriteStream): Progress {
  const startedAt = performance.now();
  let drawnAt = startedAt;
  return {
    update(share) {
      if (!terminal.isTTY || performance.now() - drawnAt < REDRAW_MS) return;
      drawnAt = performance.now();
      const text = `${Math.floor(share * 100)}% of ${basename(path)}`;
      // A line that wraps could not be erased.
      terminal.write(CLEAR_LINE + text.slice(0, terminal.columns - 1));
    },
    clear() {
      if (drawnAt > startedAt) terminal.write(CLEAR_LINE);
    },
  };
}
