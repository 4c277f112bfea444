export function DaySummaryScreen(): null {
  return null;
}
