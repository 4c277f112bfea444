import { ALGORITHM_VERSION, readHabits, type DerivedDay } from '@ski/engine';

/** One line for a file. Track points and traces are left out: they would be most of it. */
export function jsonReport(file: string, { segments, runs }: DerivedDay): string {
  return JSON.stringify({
    file,
    algorithmVersion: ALGORITHM_VERSION,
    runs: runs.map(({ points, bestWindowTrace, algorithmVersion, ...run }) => {
      const { focus, noFocusReason, strongerSide } = readHabits(run);
      return { ...run, coaching: { focus, noFocusReason, strongerSide } };
    }),
    segments: segments.map(({ outline, ...segment }) => segment),
  });
}
