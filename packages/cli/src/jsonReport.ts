import { ALGORITHM_VERSION, type EngineOutput } from '@ski/engine';

/** One line for a file. Track points and traces are left out: they would be most of it. */
export function jsonReport(file: string, { segments, runs }: EngineOutput): string {
  return JSON.stringify({
    file,
    algorithmVersion: ALGORITHM_VERSION,
    runs: runs.map(({ points, bestWindowTrace, algorithmVersion, ...run }) => run),
    segments: segments.map(({ outline, ...segment }) => segment),
  });
}
