export function CompareRunsScreen(): null {
  return null;
}
